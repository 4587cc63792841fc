import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Meter, Text } from '../../../components';
import { spacing } from '../../../constants/theme';

export function RunProgress({ committedShiftCount, plannedShiftCount, tone = 'info' }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={t('templates.preview.creating')}
      aria-valuemin={0}
      aria-valuemax={plannedShiftCount}
      aria-valuenow={committedShiftCount}
      style={styles.progress}
    >
      <Text variant="bodySmall" tone={tone}>
        {t('templates.preview.progress', { committedShiftCount, plannedShiftCount })}
      </Text>
      <Meter ratio={committedShiftCount / plannedShiftCount} tone={tone} height={6} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
});
