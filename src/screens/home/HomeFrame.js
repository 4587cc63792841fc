import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton, Screen } from '../../components';
import { useHasUnreadNotifications } from '../../hooks/notifications';

function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnread = useHasUnreadNotifications();
  return (
    <IconButton
      icon={hasUnread ? 'bell-badge-outline' : 'bell-outline'}
      aria-valuetext={hasUnread ? t('home.unread') : undefined}
      label={t('home.notifications')}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

export function HomeFrame(screenProps) {
  const { t } = useTranslation();
  return (
    <Screen
      testID="home-screen"
      title={t('home.title')}
      headerRight={<NotificationBell />}
      {...screenProps}
    />
  );
}
