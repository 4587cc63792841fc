import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { spacing } from '../../constants/theme';
import { useOfflineStatus } from '../../hooks/useOfflineStatus';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { formatInstant } from '../../utils';
import { Text } from '../display/Text';

function LastUpdateText({ lastUpdatedAt }) {
  const { t } = useTranslation();
  const { timeZone } = useSession();
  const today = useToday();
  return t('states.offlineSince', { time: formatInstant(lastUpdatedAt, timeZone, today) });
}

/** `cachedAt` is when the screen's own data was last updated, if that differs from the app's. */
export function OfflineBar({ cachedAt }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const status = useOfflineStatus();
  const lastUpdatedAt = cachedAt ?? status.lastUpdatedAt;
  const hasSession = Boolean(useSession());
  if (!status.isOffline) return null;

  return (
    <View style={[styles.bar, { backgroundColor: colors.track }]}>
      <Icon source="cloud-off-outline" size={18} color={colors.onSurface} />
      <Text variant="labelLarge" style={styles.text}>
        {hasSession && lastUpdatedAt ? (
          <LastUpdateText lastUpdatedAt={lastUpdatedAt} />
        ) : (
          t('states.offline')
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
  text: { flexShrink: 1 },
});
