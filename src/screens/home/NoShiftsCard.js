import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../components';
import { useSession } from '../../hooks';

export function NoShiftsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager, isSupervisor, editableDepartments } = useSession();

  if (!isManager && editableDepartments.length === 0) {
    return (
      <EmptyState
        icon="calendar-blank"
        title={t('home.noShiftsYet')}
        message={t(isSupervisor ? 'home.noDepartmentMessage' : 'home.noOwnShiftsMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-plus"
      title={t('home.noShiftsYet')}
      message={t('home.noShiftsMessage')}
    >
      <Button
        requiresNetwork
        icon="plus"
        label={t('home.createShift')}
        onPress={() => navigation.navigate('ShiftEdit', {})}
      />
      <Button
        requiresNetwork
        variant="outlined"
        label={t('home.useTemplate')}
        onPress={() => navigation.navigate('Templates')}
      />
    </EmptyState>
  );
}
