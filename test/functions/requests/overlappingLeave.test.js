import { listDates } from '@rotaline/domain';

import { createTestId, LATE_TIMES } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { approveRequest, submitHoliday } from '../../support/requests.js';
import { callAs } from '../../support/server.js';

const MONDAY = '2027-03-15';
const WEDNESDAY = '2027-03-17';
const FRIDAY = '2027-03-19';

let plant;
let mondayShift;

beforeEach(async () => {
  plant = await createTestPlant();
  [mondayShift] = await plant.addShifts(
    listDates(MONDAY, FRIDAY).map((startDate) => ({ startDate, members: [plant.worker] })),
  );
});

async function approveHoliday(fromDate, toDate) {
  const requestId = await submitHoliday(plant.worker, { fromDate, toDate });
  await approveRequest(plant.supervisor, requestId);
  return requestId;
}

function cancelLeave(requestId, options) {
  return callAs(plant.supervisor, 'cancelRequest', { requestId }, options);
}

function recordAbsence(fields, options) {
  const input = {
    requestId: createTestId(),
    memberId: plant.worker.id,
    fromDate: MONDAY,
    ...fields,
  };
  return callAs(plant.supervisor, 'recordAbsence', input, options);
}

async function getReportRow() {
  const { rows } = await callAs(plant.supervisor, 'getReport', {
    departmentIds: [plant.assembly.id],
    fromDate: MONDAY,
    toDate: FRIDAY,
  });
  return rows.find(({ memberId }) => memberId === plant.worker.id);
}

describe('a holiday approved over a cancelled one', () => {
  let requestId;

  beforeEach(async () => {
    requestId = await approveHoliday(MONDAY, WEDNESDAY);
    await cancelLeave(requestId);
  });

  it('counts the shifts that were never restored', async () => {
    await approveHoliday(MONDAY, FRIDAY);

    expect(await getReportRow()).toMatchObject({ holidayHours: 40 });
  });

  it('does not count the shifts outside its period', async () => {
    await approveHoliday(WEDNESDAY, FRIDAY);

    expect(await getReportRow()).toMatchObject({ holidayHours: 24 });
  });

  it('counts one shift on a date on which the member was reassigned', async () => {
    await plant.addShift({ startDate: MONDAY, ...LATE_TIMES, members: [plant.worker] });

    await approveHoliday(MONDAY, MONDAY);

    expect(await getReportRow()).toMatchObject({ holidayHours: 8 });
  });

  it('counts only the shift of the latest cancelled holiday on a date', async () => {
    await plant.addShift({ startDate: MONDAY, endTime: '12:00', members: [plant.worker] });
    await cancelLeave(await approveHoliday(MONDAY, MONDAY), {
      now: Date.parse('2027-03-09T06:00:00Z'),
    });

    await approveHoliday(MONDAY, MONDAY);

    expect(await getReportRow()).toMatchObject({ holidayHours: 6 });
  });

  it('does not count a shift that was restored and then unassigned', async () => {
    await callAs(plant.supervisor, 'restoreLeaveShifts', { requestId, shiftIds: [mondayShift.id] });
    await plant.updateDocument('shifts', mondayShift.id, { memberIds: [] });

    await approveHoliday(MONDAY, FRIDAY);

    expect(await getReportRow()).toMatchObject({ holidayHours: 32 });
  });
});

describe('an absence recorded over a holiday', () => {
  let requestId;

  beforeEach(async () => {
    requestId = await approveHoliday(MONDAY, FRIDAY);
    await recordAbsence({ fromDate: WEDNESDAY, toDate: FRIDAY });
  });

  it('counts each shift once', async () => {
    expect(await getReportRow()).toMatchObject({ holidayHours: 16, absenceHours: 24 });
  });

  it('keeps its hours when the holiday is cancelled', async () => {
    await cancelLeave(requestId);

    expect(await getReportRow()).toMatchObject({ holidayHours: 0, absenceHours: 24 });
  });
});

describe('a whole-day absence recorded over a partly worked shift', () => {
  it('keeps the hours worked', async () => {
    await recordAbsence(
      { toDate: MONDAY, isAllDay: false, fromTime: '12:00', toTime: '14:00' },
      { now: Date.parse('2027-03-15T12:00:00Z') },
    );

    await recordAbsence({ toDate: WEDNESDAY }, { now: Date.parse('2027-03-15T18:00:00Z') });

    expect(await getReportRow()).toMatchObject({ rosteredHours: 22, absenceHours: 18 });
  });
});
