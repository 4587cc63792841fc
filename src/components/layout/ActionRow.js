import { StyleSheet } from 'react-native';

import { ListRow } from './ListRow';
import { useIsNarrow } from './useIsNarrow';
import { WrapRow } from './WrapRow';

/** A `ListRow` whose `actions` move under its text on a narrow screen or at a large text size. */
export function ActionRow({ actions, ...rowProps }) {
  const isNarrow = useIsNarrow();
  if (!actions || !isNarrow) return <ListRow actions={actions} {...rowProps} />;
  return (
    <ListRow {...rowProps}>
      <WrapRow style={styles.actions}>{actions}</WrapRow>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // The last action is the main one, and stays aligned from row to row.
  actions: { flexDirection: 'row-reverse', justifyContent: 'flex-end' },
});
