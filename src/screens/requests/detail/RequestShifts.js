import { useNavigation } from '@react-navigation/native';
import { canReviewRequest, isLeaveRequest } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, ListSkeleton, QueryState, SectionHeader } from '../../../components';
import { ShiftRow, VacantShiftRow } from '../../../components/shifts';
import { useSession, useShift } from '../../../hooks';
import { useDisplacedShifts, useLeaveShifts, usePartialAbsence } from '../../../hooks/requests';
import { ExpandableRowGroup } from '../ExpandableRowGroup';
import { LeaveShifts } from '../LeaveShifts';
import { RestorableShifts } from './RestorableShifts';

function RowSection({ title, items, renderRow }) {
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ExpandableRowGroup items={items} renderRow={renderRow} />
    </>
  );
}

function LinkedShiftRow({ shift }) {
  const navigation = useNavigation();
  return (
    <ShiftRow
      shift={shift}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    />
  );
}

function renderLinkedShift(shift) {
  return <LinkedShiftRow key={shift.id} shift={shift} />;
}

function SingleShift({ title, shiftId }) {
  const { data: shift } = useShift(shiftId);
  return <RowSection title={title} items={shift ? [shift] : []} renderRow={renderLinkedShift} />;
}

function OwnLeaveShifts({ request }) {
  return <LeaveShifts query={useLeaveShifts(request.memberId, request)} />;
}

function LeavePreview({ preview }) {
  const { t } = useTranslation();
  const renderLeave = (leave) => (
    <ListRow
      key={leave.id}
      left={<Avatar name={leave.memberName} />}
      title={leave.memberName}
      subtitle={t('requests.summary', { ...leave, context: leave.type })}
    />
  );
  return (
    <>
      <RowSection
        title={t('requests.detail.shiftsAfter')}
        items={preview.shifts}
        renderRow={renderLinkedShift}
      />
      <RowSection
        title={t('requests.detail.alsoOff')}
        items={preview.concurrentLeave}
        renderRow={renderLeave}
      />
    </>
  );
}

function PartlyWorkedShift({ request }) {
  const { t } = useTranslation();
  const { data } = useLeaveShifts(request.memberId, request, request.departmentIds);
  const { shift, absentMemberIds } = usePartialAbsence(
    request.memberId,
    request,
    data?.partlyWorkedShifts,
  );
  return (
    <RowSection
      title={t('requests.detail.runningShift')}
      items={shift ? [shift] : []}
      renderRow={() => (
        <VacantShiftRow key={shift.id} shift={shift} absentMemberIds={absentMemberIds} />
      )}
    />
  );
}

function DisplacedShifts({ request }) {
  const { t } = useTranslation();
  const shiftsQuery = useDisplacedShifts(request);
  return (
    <QueryState query={shiftsQuery} skeleton={<ListSkeleton rowCount={1} />}>
      {(shifts) => (
        <RowSection
          title={t('requests.detail.vacatedShifts')}
          items={shifts.filter(({ status }) => status !== 'cancelled')}
          renderRow={(shift) => <VacantShiftRow key={shift.id} shift={shift} />}
        />
      )}
    </QueryState>
  );
}

/** The shifts that a request concerns, as this member may see them. `preview` is a reviewer's. */
export function RequestShifts({ request, preview }) {
  const { t } = useTranslation();
  const { member } = useSession();

  if (!isLeaveRequest(request)) {
    return (
      <>
        <SingleShift title={t('requests.detail.shift')} shiftId={request.shiftId} />
        <SingleShift title={t('requests.detail.swapShift')} shiftId={request.swapShiftId} />
      </>
    );
  }
  if (!canReviewRequest(member, request))
    return request.status === 'pending' ? <OwnLeaveShifts request={request} /> : null;
  if (request.status === 'pending') return preview ? <LeavePreview preview={preview} /> : null;
  if (request.status === 'cancelled') return <RestorableShifts request={request} />;
  return (
    <>
      {request.status === 'approved' && !request.isAllDay && (
        <PartlyWorkedShift request={request} />
      )}
      <DisplacedShifts request={request} />
    </>
  );
}
