import { ListRow } from './ListRow';
import { WrapRow } from './Row';
import { useIsNarrow } from './useIsNarrow';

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
