import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple, useTheme } from 'react-native-paper';

import { radii, spacing } from '../../constants/theme';
import { Text } from '../display/Text';
import { useIsDisabled } from './useIsDisabled';

function getButtonColors(colors, variant, isDisabled) {
  if (isDisabled) {
    const fill = variant === 'text' ? colors.transparent : colors.surfaceDisabled;
    return { fill, text: colors.onSurfaceDisabled };
  }
  return {
    primary: { fill: colors.primary, text: colors.onPrimary },
    outlined: { fill: colors.surface, text: colors.primary, border: colors.outlineVariant },
    tonal: { fill: colors.primaryContainer, text: colors.onPrimaryContainer },
    text: { fill: colors.transparent, text: colors.link },
    danger: { fill: colors.destructive, text: colors.onDestructive },
    dangerOutlined: { fill: colors.surface, text: colors.error, border: colors.outlineVariant },
  }[variant];
}

/** Built on TouchableRipple because Paper's Button truncates its label at large text sizes. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  disabled,
  requiresNetwork,
  onPress,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const isDisabled = useIsDisabled({ disabled, requiresNetwork });
  const { fill, text, border } = getButtonColors(colors, variant, isDisabled);

  return (
    <TouchableRipple
      borderless
      accessibilityRole="button"
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={isCompact ? 2 : 0}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: border ?? colors.transparent },
        style,
      ]}
      {...pressableProps}
    >
      <View style={[styles.content, isCompact && styles.compactContent]}>
        {isBusy && <ActivityIndicator color={text} />}
        {icon && !isBusy ? <Icon source={icon} size={20} color={text} /> : null}
        <Text
          variant="labelLarge"
          style={[styles.label, !isCompact && styles.largeLabel, { color: text }]}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.control, borderWidth: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 46,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  compactContent: { minHeight: 38 },
  label: { flexShrink: 1, textAlign: 'center' },
  largeLabel: { fontSize: 15 },
});
