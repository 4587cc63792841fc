import { StyleSheet, View } from 'react-native';
import { Icon, Switch, TouchableRipple, useTheme } from 'react-native-paper';

import { opacities, sizes, spacing } from '../../constants/theme';
import { Text } from '../display/Text';

const INDICATOR_ICONS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
};

function RowLabels({ label, description }) {
  return (
    <View style={styles.labels}>
      <Text variant="bodyLarge" style={styles.label}>
        {label}
      </Text>
      {description ? (
        <Text variant="bodySmall" isMuted>
          {description}
        </Text>
      ) : null}
    </View>
  );
}

/** A `radio` or `checkbox` row. With a `left` node, the indicator moves to the right. */
export function OptionRow({
  role = 'radio',
  label,
  description,
  left,
  isChecked,
  disabled,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const indicator = (
    <Icon
      source={INDICATOR_ICONS[role][isChecked ? 'checked' : 'unchecked']}
      size={22}
      color={isChecked ? colors.primary : colors.onSurfaceVariant}
    />
  );
  return (
    <TouchableRipple
      accessibilityRole={role}
      accessibilityLabel={label}
      accessibilityHint={description}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={onPress}
    >
      <View style={[styles.row, styles.optionRow, disabled && styles.disabled, style]}>
        {left ?? indicator}
        <RowLabels label={label} description={description} />
        {left ? indicator : null}
      </View>
    </TouchableRipple>
  );
}

export function SwitchRow({ label, description, value, onChange, disabled }) {
  return (
    <View style={styles.row}>
      <RowLabels label={label} description={description} />
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        hitSlop={spacing.sm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  optionRow: { minHeight: 48, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  labels: { flex: 1 },
  label: { fontSize: 15, lineHeight: 21 },
  disabled: { opacity: opacities.disabled },
});
