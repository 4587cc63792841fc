import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Button, Text } from '../../components';
import { spacing } from '../../constants/theme';

export function DraftBar({ draftCount, view, onPublish }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  if (draftCount === 0) return null;
  return (
    <View style={[styles.bar, { backgroundColor: tones.info.fill }]}>
      <Text tone="info" style={styles.text}>
        <Text tone="info" variant="labelLarge">
          {t('roster.drafts.count', { count: draftCount })}
        </Text>{' '}
        {t(`roster.drafts.${view}`)}
      </Text>
      <Button
        isCompact
        icon="send"
        label={t('shifts.publish')}
        requiresNetwork
        onPress={onPublish}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
