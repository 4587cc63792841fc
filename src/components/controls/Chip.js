import { StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple, useTheme } from 'react-native-paper';

import { opacities, radii, spacing } from '../../constants/theme';
import { Text } from '../display/Text';

export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  tone = 'info',
  disabled,
  style,
  ...pressableProps
}) {
  const { colors, tones } = useTheme();
  const { fill, text } = isSelected
    ? tones[tone]
    : { fill: colors.surface, text: colors.onSurface };
  const borderColor = isSelected ? fill : colors.outlineVariant;
  return (
    <TouchableRipple
      borderless
      accessibilityRole="button"
      accessibilityLabel={label}
      aria-selected={isSelected}
      disabled={disabled}
      hitSlop={spacing.xs}
      style={[
        styles.chip,
        { backgroundColor: fill, borderColor },
        disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      <View style={[styles.content, trailingIcon && styles.contentWithTrailingIcon]}>
        {icon ? <Icon source={icon} size={16} color={text} /> : null}
        {label ? (
          <Text
            variant="labelLarge"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            style={[styles.label, { color: text }]}
          >
            {label}
          </Text>
        ) : null}
        {trailingIcon ? <Icon source={trailingIcon} size={16} color={text} /> : null}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1, maxWidth: '100%', borderRadius: radii.chip, borderWidth: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 34,
    paddingHorizontal: 10,
  },
  contentWithTrailingIcon: { paddingRight: 6 },
  label: { flexShrink: 1, fontSize: 13 },
  disabled: { opacity: opacities.disabled },
});
