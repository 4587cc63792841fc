import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { radii, spacing } from '../../constants/theme';
import { Text } from './Text';

export function Pill({ label, icon, tone = 'neutral', accessibilityLabel, style }) {
  const { fill, text } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }, style]}>
      {icon ? <Icon source={icon} size={14} color={text} /> : null}
      <Text
        variant="labelMedium"
        tone={tone}
        isBold
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        accessibilityLabel={accessibilityLabel}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

/** "2/3": red while understaffed, otherwise green. */
export function StaffingPill({ assignedCount, requiredCount, ...pillProps }) {
  const { t } = useTranslation();
  return (
    <Pill
      label={`${assignedCount}/${requiredCount}`}
      tone={assignedCount < requiredCount ? 'danger' : 'success'}
      accessibilityLabel={t('common.staffingCount', { assignedCount, requiredCount })}
      {...pillProps}
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    borderRadius: radii.round,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
  },
  label: { flexShrink: 1 },
});
