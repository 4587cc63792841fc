import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { radii, spacing } from '../../constants/theme';
import { formatNumber } from '../../utils';
import { LiveText } from '../display/Announcement';
import { Text } from '../display/Text';
import { IconButton } from './IconButton';

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  formatValue = formatNumber,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const buttonProps = { size: 20, containerColor: colors.surfaceVariant, style: styles.button };
  return (
    <View style={styles.row}>
      <Text variant="titleMedium" style={styles.label}>
        {label}
      </Text>
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          label={t('forms.decrease', { label })}
          disabled={value <= min}
          onPress={() => onChange(clamp(value - 1, min, max))}
          {...buttonProps}
        />
        <LiveText variant="titleMedium" style={styles.value}>
          {formatValue(value)}
        </LiveText>
        <IconButton
          icon="plus"
          label={t('forms.increase', { label })}
          disabled={value >= max}
          onPress={() => onChange(clamp(value + 1, min, max))}
          {...buttonProps}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 88 },
  controls: { flexDirection: 'row', alignItems: 'center' },
  button: { borderRadius: radii.control },
  value: { minWidth: 68, paddingHorizontal: spacing.xs, textAlign: 'center' },
});
