import { ListRow } from '../layout/ListRow';
import { BottomSheet } from './BottomSheet';

/**
 * `items` is `[{ label, description, icon, onPress, isDestructive, disabled, requiresNetwork }]`.
 * Falsy items are omitted.
 */
export function ActionSheet({ items, onDismiss, ...sheetProps }) {
  return (
    <BottomSheet isPadded={false} onDismiss={onDismiss} {...sheetProps}>
      {items.filter(Boolean).map(({ label, description, isDestructive, onPress, ...rowProps }) => (
        <ListRow
          key={label}
          title={label}
          subtitle={description}
          accessibilityLabel={label}
          tone={isDestructive ? 'danger' : 'info'}
          titleTone={isDestructive ? 'danger' : undefined}
          right={null}
          onPress={() => {
            onDismiss();
            onPress();
          }}
          {...rowProps}
        />
      ))}
    </BottomSheet>
  );
}
