import { useWindowDimensions } from 'react-native';

import { ListRow, WrapRow } from '../../../components';

const MIN_INLINE_ACTIONS_WIDTH = 350;

/** A `ListRow` whose `actions` move under its text on a narrow screen or at a large text size. */
export function ActionRow({ actions, ...rowProps }) {
  const { width, fontScale } = useWindowDimensions();
  if (!actions || width / fontScale >= MIN_INLINE_ACTIONS_WIDTH)
    return <ListRow actions={actions} {...rowProps} />;
  return (
    <ListRow {...rowProps}>
      <WrapRow>{actions}</WrapRow>
    </ListRow>
  );
}
