import { useNavigation } from '@react-navigation/native';
import { addDays } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../../components';

export function EmptyWeek({ weekStartDate, editableDepartmentIds, onCreateShift }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = Boolean(onCreateShift);

  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t('roster.empty.title')}
      message={t(canEdit ? 'roster.empty.editorMessage' : 'roster.empty.viewerMessage')}
    >
      {canEdit && (
        <Button
          icon="plus"
          label={t('roster.createShift')}
          requiresNetwork
          onPress={onCreateShift}
        />
      )}
      {canEdit && (
        <Button
          variant="outlined"
          label={t('roster.menu.applyTemplate')}
          requiresNetwork
          onPress={() => navigation.navigate('Templates')}
        />
      )}
      {editableDepartmentIds.length > 0 && (
        <Button
          variant="outlined"
          label={t('roster.empty.copyLastWeek')}
          requiresNetwork
          onPress={() =>
            navigation.navigate('CopyWeek', {
              weekStartDate: addDays(weekStartDate, -7),
              departmentIds: editableDepartmentIds,
            })
          }
        />
      )}
    </EmptyState>
  );
}
