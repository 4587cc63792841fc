import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { TextLink } from '../controls/TextLink';
import { Text } from '../display/Text';

/** A heading, followed by a link (`actionLabel` and `onAction`), a `detail` text or any `right` node. */
export function SectionHeader({ title, detail, actionLabel, onAction, right, style }) {
  return (
    <View style={[styles.header, style]}>
      <Text variant="titleMedium" accessibilityRole="header" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="labelLarge" tone="info">
          {detail}
        </Text>
      ) : null}
      {actionLabel ? (
        <TextLink label={actionLabel} accessibilityHint={title} onPress={onAction} />
      ) : null}
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: -spacing.xs,
  },
  title: { flex: 1 },
});
