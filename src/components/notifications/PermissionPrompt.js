import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useNotificationPermission } from '../../hooks/notifications';
import { useSession } from '../../hooks/useSession';
import { Button } from '../controls/Button';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';
import { Card } from '../layout/Card';

/** Says why notifications help before the system asks. Renders nothing once the user has answered. */
export function PermissionPrompt() {
  const { t } = useTranslation();
  const context = useSession().isSupervisor ? 'supervisor' : undefined;
  const { permissionStatus, requestPermission } = useNotificationPermission();
  if (permissionStatus !== 'undetermined') return null;

  return (
    <Card>
      <View style={styles.explanation}>
        <IconTile icon="bell-ring" tone="info" />
        <View style={styles.text}>
          <Text variant="titleMedium">{t('notifications.prompt.title', { context })}</Text>
          <Text variant="bodySmall" isMuted>
            {t('notifications.prompt.message', { context })}
          </Text>
        </View>
      </View>
      <Button
        variant="tonal"
        label={t('notifications.prompt.action')}
        onPress={requestPermission}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  explanation: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
