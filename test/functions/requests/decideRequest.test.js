import { createTestLeave, NIGHT_TIMES } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import {
  approveRequest,
  listNotificationTypes,
  NEXT_TUESDAY,
  submitHoliday,
} from '../../support/requests.js';
import { callAs } from '../../support/server.js';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

function addWorkerShift(fields) {
  return plant.addShift({ startDate: NEXT_TUESDAY, members: [plant.worker], ...fields });
}

async function approveHoliday(fields) {
  const requestId = await submitHoliday(plant.worker, fields);
  await approveRequest(plant.supervisor, requestId);
  return plant.findDocument('requests', requestId);
}

describe('approving leave', () => {
  it('unassigns the worker and opens the shift', async () => {
    const shift = await addWorkerShift();

    await approveHoliday();

    expect(await plant.findShift(shift)).toMatchObject({ memberIds: [], isOpen: true });
    expect(await plant.listDocuments('assignments')).toEqual([]);
  });

  it('does not open a shift that still has enough people', async () => {
    const shift = await addWorkerShift({ members: [plant.worker, plant.supervisor] });

    await approveHoliday();

    expect(await plant.findShift(shift)).toMatchObject({
      memberIds: [plant.supervisor.id],
      isOpen: false,
    });
  });

  it('displaces drafts and shifts in other departments', async () => {
    const draft = await addWorkerShift({ status: 'draft' });
    const borrowedShift = await addWorkerShift({
      startDate: '2027-03-17',
      departmentId: plant.packing.id,
    });

    expect(await approveHoliday({ toDate: '2027-03-17' })).toMatchObject({
      displacedShiftIds: [draft.id, borrowedShift.id],
      shiftCount: 1,
    });
  });

  it('of a whole day displaces the night that starts on it, not the night that runs into it', async () => {
    await addWorkerShift({ startDate: '2027-03-15', ...NIGHT_TIMES });
    const night = await addWorkerShift(NIGHT_TIMES);

    expect((await approveHoliday()).displacedShiftIds).toEqual([night.id]);
  });

  it('with times displaces the night that runs into it', async () => {
    const previousNight = await addWorkerShift({ startDate: '2027-03-15', ...NIGHT_TIMES });
    await addWorkerShift(NIGHT_TIMES);

    const request = await approveHoliday({ isAllDay: false, fromTime: '04:00', toTime: '12:00' });

    expect(request.displacedShiftIds).toEqual([previousNight.id]);
  });

  it('sends the worker one notification', async () => {
    await addWorkerShift();
    await addWorkerShift({ startDate: '2027-03-17' });

    await approveHoliday({ toDate: '2027-03-17' });

    expect(await listNotificationTypes(plant, plant.worker)).toEqual(['requestApproved']);
  });

  it('also reports a shift within 48 hours as a change at short notice', async () => {
    await addWorkerShift({ startDate: '2027-03-10' });

    await approveHoliday({ fromDate: '2027-03-10' });

    expect(await plant.listDocuments('notifications')).toContainEqual(
      expect.objectContaining({ memberId: plant.worker.id, isShortNotice: true }),
    );
  });

  it('audits the request, the approval and the unassignment', async () => {
    await addWorkerShift();

    await approveHoliday();

    const entries = await plant.listDocuments('auditEntries');
    expect(entries.map(({ action }) => action).sort()).toEqual(['approve', 'create', 'unassign']);
  });
});

describe('declining', () => {
  let shift;
  let requestId;

  beforeEach(async () => {
    shift = await addWorkerShift();
    requestId = await submitHoliday(plant.worker);

    await callAs(plant.supervisor, 'decideRequest', {
      requestId,
      decision: 'decline',
      note: 'Stocktake',
    });
  });

  it('stores the decision with its note', async () => {
    expect(await plant.findDocument('requests', requestId)).toMatchObject({
      status: 'declined',
      decisionNote: 'Stocktake',
      decidedByName: 'Nina Cole',
    });
  });

  it('notifies the worker', async () => {
    expect(await listNotificationTypes(plant, plant.worker)).toEqual(['requestDeclined']);
  });

  it('leaves the shift unchanged', async () => {
    expect(await plant.findShift(shift)).toEqual(shift);
  });
});

describe('a request is decided once', () => {
  it('when two supervisors decide at once', async () => {
    const requestId = await submitHoliday(plant.worker);

    const results = await Promise.allSettled([
      approveRequest(plant.supervisor, requestId),
      callAs(plant.manager, 'decideRequest', { requestId, decision: 'decline' }),
    ]);

    expect(results.filter(({ reason }) => reason)).toMatchObject([
      { reason: { code: 'requestNotPending' } },
    ]);
    expect(await listNotificationTypes(plant, plant.worker)).toHaveLength(1);
  });

  it('when one supervisor repeats the call', async () => {
    const { id } = await approveHoliday();

    await approveRequest(plant.supervisor, id);

    expect(await listNotificationTypes(plant, plant.worker)).toEqual(['requestApproved']);
  });
});

describe('permission to decide', () => {
  it('is denied to a worker', async () => {
    const requestId = await submitHoliday(plant.supervisor);

    await expect(approveRequest(plant.worker, requestId)).rejects.toMatchObject({
      code: 'roleForbidden',
    });
  });

  it('is denied to the supervisor of another department', async () => {
    const supervisor = await plant.addMember({
      appRole: 'supervisor',
      departmentIds: [plant.packing.id],
    });

    await expect(
      approveRequest(supervisor, await submitHoliday(plant.worker)),
    ).rejects.toMatchObject({ code: 'requestForbidden' });
  });

  it('is denied to a supervisor for their own request', async () => {
    await expect(
      approveRequest(plant.supervisor, await submitHoliday(plant.supervisor)),
    ).rejects.toMatchObject({ code: 'ownRequest' });
  });

  it('is granted to the only manager for their own request', async () => {
    await approveRequest(plant.manager, await submitHoliday(plant.manager));

    expect(await plant.listDocuments('requests')).toMatchObject([{ status: 'approved' }]);
  });

  it('is denied to one of two managers for their own request', async () => {
    await plant.addMember({ appRole: 'manager' });

    await expect(
      approveRequest(plant.manager, await submitHoliday(plant.manager)),
    ).rejects.toMatchObject({ code: 'ownRequest' });
  });
});

describe('previewRequest of leave', () => {
  it('returns the staffing after approval, and stores nothing', async () => {
    const shift = await addWorkerShift();

    const preview = await callAs(plant.supervisor, 'previewRequest', {
      requestId: await submitHoliday(plant.worker),
    });

    expect(preview.shifts).toMatchObject([{ id: shift.id, memberIds: [] }]);
    expect(await plant.findShift(shift)).toEqual(shift);
  });

  it('lists only the colleagues of the department who are off on those days', async () => {
    const colleague = await plant.addMember({ name: 'Tom Reid' });
    const packer = await plant.addMember({ departmentIds: [plant.packing.id] });
    await plant.addDocuments('requests', [
      createTestLeave({ member: colleague, fromDate: '2027-03-12', toDate: NEXT_TUESDAY }),
      createTestLeave({ member: colleague, fromDate: '2027-03-17' }),
      createTestLeave({ member: packer, fromDate: NEXT_TUESDAY }),
    ]);

    const preview = await callAs(plant.supervisor, 'previewRequest', {
      requestId: await submitHoliday(plant.worker),
    });

    expect(preview.concurrentLeave).toMatchObject([
      { memberName: 'Tom Reid', fromDate: '2027-03-12' },
    ]);
  });

  it('is denied to the supervisor of another department', async () => {
    const supervisor = await plant.addMember({
      appRole: 'supervisor',
      departmentIds: [plant.packing.id],
    });
    const requestId = await submitHoliday(plant.worker);

    await expect(callAs(supervisor, 'previewRequest', { requestId })).rejects.toMatchObject({
      code: 'requestForbidden',
    });
  });
});
