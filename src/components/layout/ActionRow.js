import { ListRow } from './ListRow';
import { useIsNarrow } from './useIsNarrow';
import { WrapRow } from './WrapRow';

/** A `ListRow` whose `actions` move under its text on a narrow screen or at a large text size. */
export function ActionRow({ actions, ...rowProps }) {
  const isNarrow = useIsNarrow();
  if (!actions || !isNarrow) return <ListRow actions={actions} {...rowProps} />;
  return (
    <ListRow {...rowProps}>
      <WrapRow>{actions}</WrapRow>
    </ListRow>
  );
}
