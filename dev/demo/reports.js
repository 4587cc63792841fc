import { addDays, HOUR_MS } from '@rotaline/domain';

/** Adds an absence from mid-shift and an approved overtime claim to yesterday's Packing day shift. */
export async function addDemoData({ callAs, getShiftId, members, store, supervisor, today }) {
  const date = addDays(today, -1);
  const shift = await store.getDocument('shifts', getShiftId('packing', date, 'Day'));
  const [absentMember, claimant] = members.filter(({ id }) => shift.memberIds.includes(id));

  const absence = {
    requestId: 'packing-absence',
    memberId: absentMember.id,
    fromDate: date,
    toDate: date,
    isAllDay: false,
    fromTime: '15:00',
    toTime: shift.endTime,
  };
  await callAs(supervisor, 'recordAbsence', absence, { now: shift.end - 3 * HOUR_MS });

  const requestId = 'packing-claim';
  const claim = {
    requestId,
    type: 'overtime',
    date,
    hours: 1.25,
    departmentId: shift.departmentId,
    reason: 'Loaded the last lorry.',
  };
  await callAs(claimant, 'submitRequest', claim, { now: shift.end + 2 * HOUR_MS });
  await callAs(
    supervisor,
    'decideRequest',
    { requestId, decision: 'approve' },
    { now: shift.end + 3 * HOUR_MS },
  );
}
