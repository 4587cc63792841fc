import { useTranslation } from 'react-i18next';

import { ListSkeleton, Notice, Pill, QueryState, SectionHeader } from '../../components';
import { ShiftRow } from '../../components/shifts';
import { ExpandableRowGroup } from './ExpandableRowGroup';

function LeaveShiftList({ affectedShifts, partlyWorkedShifts, precedingShift }) {
  const { t } = useTranslation();
  const renderShift = (shift) => (
    <ShiftRow
      key={shift.id}
      shift={shift}
      right={
        partlyWorkedShifts.includes(shift) ? (
          <Pill label={t('requests.leaveShifts.partlyWorked')} />
        ) : null
      }
    />
  );
  return (
    <>
      {affectedShifts.length === 0 ? (
        <Notice tone="neutral" message={t('requests.leaveShifts.none')} />
      ) : (
        <ExpandableRowGroup items={affectedShifts} renderRow={renderShift} />
      )}
      {partlyWorkedShifts.length > 0 && (
        <Notice message={t('requests.leaveShifts.partlyWorkedHelp', partlyWorkedShifts[0])} />
      )}
      {precedingShift && (
        <Notice
          tone="warning"
          icon="weather-night"
          message={t('requests.leaveShifts.precedingShift', precedingShift)}
        />
      )}
    </>
  );
}

/** The published shifts that a period of leave touches. `query` is from `useLeaveShifts`. */
export function LeaveShifts({ query }) {
  const { t } = useTranslation();
  const count = query.data?.affectedShifts.length;
  return (
    <>
      <SectionHeader
        title={t('requests.leaveShifts.title')}
        detail={count > 0 && t('units.shifts', { count })}
      />
      <QueryState query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {(leaveShifts) => <LeaveShiftList {...leaveShifts} />}
      </QueryState>
    </>
  );
}
