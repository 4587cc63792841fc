import { addDays, DAY_MS, HOUR_MS } from '@rotaline/domain';

// Days are counted from this week's Monday. Every request about a shift is for a later week, so
// that it is valid on any weekday.
function listDemoRequests({ weekStartDate, getShiftId }) {
  const getDate = (dayOffset) => addDays(weekStartDate, dayOffset);
  const getRange = (fromOffset, toOffset = fromOffset) => ({
    fromDate: getDate(fromOffset),
    toDate: getDate(toOffset),
  });
  const getAssemblyShiftId = (dayOffset, name) => getShiftId('assembly', getDate(dayOffset), name);

  return [
    {
      requestId: 'yusuf-absence',
      memberName: 'Yusuf Demir',
      decision: 'approve',
      type: 'absence',
      absenceKind: 'sickness',
      ...getRange(-5),
    },
    {
      requestId: 'sam-holiday',
      memberName: 'Sam Dunn',
      decision: 'approve',
      type: 'holiday',
      ...getRange(8),
    },
    {
      requestId: 'asha-holiday',
      memberName: 'Asha Patel',
      decision: 'approve',
      note: 'Enjoy the wedding!',
      type: 'holiday',
      reason: 'My sister’s wedding.',
      ...getRange(17, 18),
    },
    { requestId: 'mei-holiday', memberName: 'Mei Lin', type: 'holiday', ...getRange(8, 10) },
    {
      requestId: 'dev-offer',
      memberName: 'Dev Nair',
      type: 'offer',
      shiftId: getAssemblyShiftId(8, 'Late'),
    },
    {
      requestId: 'tom-overtime',
      memberName: 'Tom Reid',
      type: 'overtime',
      date: getDate(-3),
      hours: 1.5,
      departmentId: 'assembly',
      reason: 'Stayed on to finish the changeover.',
    },
    {
      requestId: 'asha-cover',
      memberName: 'Asha Patel',
      type: 'cover',
      shiftId: getAssemblyShiftId(11, 'Night'),
    },
    {
      requestId: 'ola-swap',
      memberName: 'Ola Nowak',
      type: 'cover',
      shiftId: getAssemblyShiftId(14, 'Early'),
      coverMemberId: 'asha-patel',
      swapShiftId: getAssemblyShiftId(14, 'Late'),
      reason: 'I have the school run that morning.',
    },
  ];
}

async function addOpenSaturday({ callAs, supervisor, weekStartDate, getShiftId }) {
  const startDate = addDays(weekStartDate, 19);
  const shiftId = getShiftId('assembly', startDate, 'Early');
  await callAs(supervisor, 'saveShift', {
    shiftId,
    startDate,
    departmentId: 'assembly',
    name: 'Early',
    startTime: '06:00',
    endTime: '14:00',
    requiredCount: 2,
    notes: 'Extra shift to catch up on orders.',
    status: 'published',
  });
  await callAs(supervisor, 'setShiftOpen', { shiftId, isOpen: true });
}

export async function addDemoData(demo) {
  await addOpenSaturday(demo);
  const demoRequests = listDemoRequests(demo);
  for (const [index, { memberName, decision, note, ...input }] of demoRequests.entries()) {
    const submittedAt = demo.now - DAY_MS + 2 * index * HOUR_MS;
    await demo.callAs(demo.getMember(memberName), 'submitRequest', input, { now: submittedAt });
    if (decision) {
      await demo.callAs(
        demo.supervisor,
        'decideRequest',
        { requestId: input.requestId, decision, note },
        { now: submittedAt + HOUR_MS },
      );
    }
  }
}
