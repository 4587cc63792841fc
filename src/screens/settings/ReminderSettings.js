import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button, ListRow, Notice, Pill, RowGroup, SectionHeader } from '../../components';
import { PermissionPrompt } from '../../components/notifications/PermissionPrompt';
import { spacing } from '../../constants/theme';
import { useServices } from '../../hooks';
import { useNotificationPermission } from '../../hooks/notifications';
import { ReminderLeadRow } from './ReminderLeadRow';

const STATUS_TONES = { granted: 'success', denied: 'warning', undetermined: 'neutral' };

// From API level 31, Android may delay an app's alarms until the user allows exact ones.
const HAS_ALARM_PERMISSION = Platform.OS === 'android' && Platform.Version >= 31;

export function ReminderSettings() {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const { permissionStatus } = useNotificationPermission();

  return (
    <>
      <SectionHeader title={t('notifications.settingsTitle')} />
      <PermissionPrompt />
      {permissionStatus === 'denied' && (
        <Notice
          tone="warning"
          icon="bell-off-outline"
          title={t('notifications.denied.title')}
          message={t('notifications.denied.message')}
        >
          <Button
            variant="outlined"
            isCompact
            label={t('notifications.denied.action')}
            onPress={() => notifier.openSettings()}
            style={styles.settingsButton}
          />
        </Notice>
      )}
      <RowGroup>
        <ReminderLeadRow />
        <ListRow
          icon="bell"
          tone="info"
          title={t('notifications.title')}
          right={
            permissionStatus && (
              <Pill
                label={t(`notifications.status.${permissionStatus}`)}
                tone={STATUS_TONES[permissionStatus]}
              />
            )
          }
        />
        {HAS_ALARM_PERMISSION && (
          <ListRow
            icon="timer-check"
            tone="info"
            title={t('notifications.alarms.title')}
            subtitle={t('notifications.alarms.message')}
            onPress={() => notifier.openAlarmSettings()}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  settingsButton: { alignSelf: 'flex-start', marginTop: spacing.sm, marginBottom: spacing.xs },
});
