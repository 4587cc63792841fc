import { useIsFocused } from '@react-navigation/native';
import { LIMITS } from '@rotaline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createAlertFigure,
  createCountFigure,
  DateRangeChip,
  EmptyState,
  FigureTiles,
  Notice,
  QueryState,
  RowGroup,
  Screen,
  SectionHeader,
  SubmitFooter,
  Text,
  WrapRow,
} from '../../components';
import { ShiftRow } from '../../components/shifts';
import { BULK_CALL_TIMEOUT_MS } from '../../constants/timeouts';
import { useCallable, useCallableQuery, useSession } from '../../hooks';
import { showSnackbar } from '../../stores/snackbarStore';
import { formatList } from '../../utils';

function PublicationSummary({ summary, onPressShift }) {
  const { t } = useTranslation();
  const { draftCount, memberCount, vacancyCount, understaffedCount, understaffedShifts } = summary;
  const unlistedCount = understaffedCount - understaffedShifts.length;

  return (
    <>
      <FigureTiles
        figures={[
          createCountFigure('shifts.publication.draftShifts', draftCount),
          createCountFigure('shifts.publication.peopleTold', memberCount),
          createAlertFigure('shifts.publication.vacancies', vacancyCount),
        ]}
      />
      {understaffedCount === 0 ? (
        <Notice tone="success" message={t('shifts.publication.allCovered')} />
      ) : (
        <>
          <SectionHeader
            title={t('shifts.publication.understaffed')}
            detail={t('units.shifts', { count: understaffedCount })}
          />
          <RowGroup>
            {understaffedShifts.map((shift) => (
              <ShiftRow key={shift.id} shift={shift} onPress={() => onPressShift(shift)} />
            ))}
          </RowGroup>
        </>
      )}
      {unlistedCount > 0 && (
        <Text isMuted isCentred>
          {t('shifts.publication.moreUnderstaffed', { count: unlistedCount })}
        </Text>
      )}
    </>
  );
}

export function PublishShiftsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { departmentsById } = useSession();
  const { departmentIds, templateRunId, fromDate, toDate } = route.params;
  const [range, setRange] = useState({ fromDate, toDate });
  const selection = { departmentIds, templateRunId, ...range };
  // Disabled while a shift is open above this screen, so that coming back reloads the summary.
  const previewQuery = useCallableQuery('previewPublication', selection, {
    enabled: useIsFocused(),
  });
  const publication = useCallable('publishShifts', { timeoutMs: BULK_CALL_TIMEOUT_MS });
  const draftCount = previewQuery.data?.draftCount ?? 0;

  function finishPublication({ publishedCount }) {
    showSnackbar(t('shifts.publication.done', { count: publishedCount }));
    navigation.goBack();
  }

  return (
    <Screen
      title={t('shifts.publication.title')}
      subtitle={formatList(
        departmentIds.map((id) => departmentsById[id].name),
        3,
      )}
      isRefreshing={previewQuery.isRefreshing}
      footer={
        draftCount > 0 && (
          <SubmitFooter
            mutation={publication}
            icon="send"
            label={t('shifts.publication.submit', { count: draftCount })}
            onPress={() => publication.mutate(selection, { onSuccess: finishPublication })}
          />
        )
      }
    >
      <WrapRow>
        <DateRangeChip value={range} maxDayCount={LIMITS.rangeDayCount} onChange={setRange} />
      </WrapRow>
      <QueryState
        query={previewQuery}
        isEmpty={draftCount === 0}
        empty={
          <EmptyState
            icon="send-check-outline"
            title={t('shifts.publication.emptyTitle')}
            message={t('shifts.publication.emptyMessage')}
          />
        }
      >
        {(summary) => (
          <PublicationSummary
            summary={summary}
            onPressShift={(shift) => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
          />
        )}
      </QueryState>
    </Screen>
  );
}
