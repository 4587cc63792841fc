import { addDays } from '@rotaline/domain';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CallableDialog,
  CreateFab,
  EmptyState,
  GroupedList,
  QueryState,
  Screen,
} from '../../components';
import { useClosures, useSession, useToday } from '../../hooks';
import { showSnackbar } from '../../stores/snackbarStore';
import { ClosureRow } from './ClosureRow';

const HISTORY_DAY_COUNT = 365;

function DeleteClosureDialog({ closure, onDismiss }) {
  const { t } = useTranslation();
  const { id, name, fromDate, toDate } = closure;

  function reportDeletion() {
    onDismiss();
    showSnackbar(t('closures.deleted'));
  }
  return (
    <CallableDialog
      title={t('closures.deleteTitle', { name })}
      message={t('closures.deleteMessage', { fromDate, toDate })}
      functionName="deleteClosure"
      input={{ closureId: id }}
      onSuccess={reportDeletion}
      onDismiss={onDismiss}
    />
  );
}

export function ClosuresScreen({ navigation }) {
  const { t } = useTranslation();
  const { editableDepartments, isManager } = useSession();
  const today = useToday();
  const closuresQuery = useClosures({ fromDate: addDays(today, -HISTORY_DAY_COUNT) });
  const [closureToDelete, setClosureToDelete] = useState(null);

  const closures = closuresQuery.data ?? [];
  const [pastClosures, upcomingClosures] = partition(closures, ({ toDate }) => toDate < today);
  const canCreate = editableDepartments.length > 0;
  const openForm = () => navigation.navigate('ClosureForm');

  return (
    <Screen
      title={t('closures.title')}
      isScrollable={false}
      isRefreshing={closuresQuery.isRefreshing}
      fab={
        canCreate &&
        closures.length > 0 && <CreateFab label={t('closures.add')} onPress={openForm} />
      }
    >
      <QueryState
        query={closuresQuery}
        empty={
          <EmptyState
            icon="calendar-remove"
            title={t('closures.emptyTitle')}
            message={t(canCreate ? 'closures.emptyMessage' : 'closures.noDepartments')}
          >
            {canCreate && (
              <Button icon="plus" label={t('closures.add')} requiresNetwork onPress={openForm} />
            )}
            {!canCreate && isManager && (
              <Button
                label={t('templates.noDepartment.add')}
                requiresNetwork
                onPress={() => navigation.navigate('Sites')}
              />
            )}
          </EmptyState>
        }
      >
        <GroupedList
          hasFab
          sections={[
            { title: t('closures.upcoming'), data: upcomingClosures },
            { title: t('closures.past'), data: pastClosures.reverse() },
          ]}
          renderItem={({ item }) => (
            <ClosureRow closure={item} today={today} onDelete={setClosureToDelete} />
          )}
        />
      </QueryState>
      {closureToDelete && (
        <DeleteClosureDialog closure={closureToDelete} onDismiss={() => setClosureToDelete(null)} />
      )}
    </Screen>
  );
}
