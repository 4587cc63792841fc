import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CreateFab, IconButton, Screen, SegmentedControl } from '../../../components';
import { useSession } from '../../../hooks';
import { useRequestCounts, useRequestQueue } from '../../../hooks/requests';
import { NewRequestSheet } from './NewRequestSheet';
import { RecordAbsenceButton } from './RecordAbsenceButton';
import { RequestFilters } from './RequestFilters';
import { DecidedRequestList, OwnRequestList } from './requestHistoryLists';
import { RequestQueue } from './RequestQueue';

const NO_FILTERS = { type: null, status: null };

export function RequestsScreen({ navigation }) {
  const { t } = useTranslation();
  const { isSupervisor } = useSession();
  const queueQuery = useRequestQueue();
  const { decisionCount, answerCount } = useRequestCounts();
  const [viewName, setViewName] = useState(isSupervisor ? 'waiting' : 'mine');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [areFiltersVisible, setAreFiltersVisible] = useState(false);
  const [isCreating, setIsCreating] = useState(false);
  // Held here, so that a note survives its card being scrolled or filtered out of the list.
  const [notesByRequestId, setNotesByRequestId] = useState({});

  function changeView(nextViewName) {
    setViewName(nextViewName);
    setFilters({ ...filters, status: null });
  }

  function toggleFilters() {
    setAreFiltersVisible(!areFiltersVisible);
    setFilters(NO_FILTERS);
  }

  function createViewOption(value, count = 0) {
    const label = t(`requests.list.${value}`);
    return {
      value,
      label: count > 0 ? t('requests.list.labelWithCount', { label, count }) : label,
    };
  }

  const viewOptions = [
    createViewOption('waiting', decisionCount),
    createViewOption('decided'),
    createViewOption('mine', answerCount),
  ];

  return (
    <Screen
      title={t('requests.title')}
      isScrollable={false}
      headerLeft={isSupervisor && <RecordAbsenceButton />}
      headerRight={
        <IconButton
          icon={areFiltersVisible ? 'filter-variant-remove' : 'filter-variant'}
          label={t(areFiltersVisible ? 'requests.list.clearFilters' : 'requests.list.filter')}
          onPress={toggleFilters}
        />
      }
      toolbar={
        <>
          {isSupervisor && (
            <SegmentedControl options={viewOptions} value={viewName} onChange={changeView} />
          )}
          {areFiltersVisible && (
            <RequestFilters viewName={viewName} filters={filters} onChange={setFilters} />
          )}
        </>
      }
      fab={
        viewName === 'mine' && (
          <CreateFab label={t('requests.new')} onPress={() => setIsCreating(true)} />
        )
      }
    >
      {viewName === 'waiting' && (
        <RequestQueue
          query={queueQuery}
          filters={filters}
          notesByRequestId={notesByRequestId}
          onChangeNote={(requestId, note) =>
            setNotesByRequestId({ ...notesByRequestId, [requestId]: note })
          }
        />
      )}
      {viewName === 'decided' && <DecidedRequestList filters={filters} />}
      {viewName === 'mine' && (
        <OwnRequestList filters={filters} onCreate={() => setIsCreating(true)} />
      )}
      {isCreating && <NewRequestSheet onDismiss={() => setIsCreating(false)} />}
    </Screen>
  );
}
