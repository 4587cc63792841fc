import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton, Screen } from '../../../components';

function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="bell-outline"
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
