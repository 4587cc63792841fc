import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../components';
import { useSession } from '../../hooks';

export function NoDepartmentState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, isManager } = useSession();
  return (
    <EmptyState
      icon="factory"
      title={t('templates.noDepartment.title')}
      message={t('templates.noDepartment.message', { context: member.appRole })}
    >
      {isManager && (
        <Button
          label={t('templates.noDepartment.add')}
          requiresNetwork
          onPress={() => navigation.navigate('Sites')}
        />
      )}
    </EmptyState>
  );
}
