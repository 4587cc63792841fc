import { StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple, useTheme } from 'react-native-paper';

import { opacities, spacing } from '../../constants/theme';
import { useIsDisabled } from '../controls/useIsDisabled';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';

/**
 * `right` is part of the pressable area, and defaults to a chevron on a pressable row. Buttons go
 * in `actions`, outside that area, so that a screen reader can focus them.
 */
export function ListRow({
  title,
  titleTone,
  titleAccessory,
  subtitle,
  icon,
  tone,
  left,
  right,
  actions,
  onPress,
  disabled,
  requiresNetwork,
  style,
  children,
  ...accessibilityProps
}) {
  const { colors } = useTheme();
  const isDisabled = useIsDisabled({ disabled, requiresNetwork });
  const hasChevron = Boolean(onPress) && right === undefined && !actions;

  const content = (
    <View
      style={[
        styles.content,
        actions && styles.contentBeforeActions,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {icon ? <IconTile icon={icon} tone={tone} /> : left}
      <View style={styles.main}>
        <View style={styles.titleLine}>
          <Text variant="titleMedium" tone={titleTone} style={styles.title}>
            {title}
          </Text>
          {titleAccessory}
        </View>
        {subtitle ? (
          <Text variant="bodySmall" isMuted>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {hasChevron ? (
        <Icon source="chevron-right" size={20} color={colors.onSurfaceVariant} />
      ) : (
        right
      )}
    </View>
  );

  return (
    <View>
      <View style={styles.row}>
        {onPress ? (
          <TouchableRipple
            accessibilityRole="button"
            disabled={isDisabled}
            onPress={onPress}
            style={styles.main}
            {...accessibilityProps}
          >
            {content}
          </TouchableRipple>
        ) : (
          <View style={styles.main} {...accessibilityProps}>
            {content}
          </View>
        )}
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </View>
      {children ? (
        <View style={[styles.details, (icon || left) && styles.indented]}>{children}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  contentBeforeActions: { paddingRight: spacing.sm },
  main: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  title: { flexShrink: 1, lineHeight: 21 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.lg,
  },
  details: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  indented: { paddingLeft: 68 },
  disabled: { opacity: opacities.disabled },
});
