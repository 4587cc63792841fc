import { LATE_TIMES } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import {
  approveRequest,
  listNotificationTypes,
  NEXT_TUESDAY,
  submitHoliday,
} from '../../support/requests.js';
import { callAs } from '../../support/server.js';

let plant;
let shift;
let requestId;

beforeEach(async () => {
  plant = await createTestPlant();
  shift = await plant.addShift({ startDate: NEXT_TUESDAY, members: [plant.worker] });
  requestId = await submitHoliday(plant.worker);
});

function cancelAs(member, options) {
  return callAs(member, 'cancelRequest', { requestId }, options);
}

function restoreShifts(shifts = [shift]) {
  return callAs(plant.supervisor, 'restoreLeaveShifts', {
    requestId,
    shiftIds: shifts.map(({ id }) => id),
  });
}

describe('cancelling a pending request', () => {
  it('sets its status once, however often the requester calls', async () => {
    await cancelAs(plant.worker);
    await cancelAs(plant.worker);

    const entries = await plant.listDocuments('auditEntries');
    expect(await plant.listDocuments('requests')).toMatchObject([{ status: 'cancelled' }]);
    expect(entries.filter(({ eventName }) => eventName === 'requestCancelled')).toHaveLength(1);
  });

  it('is denied to a colleague', async () => {
    await expect(cancelAs(await plant.addMember())).rejects.toMatchObject({
      code: 'requestNotCancellable',
    });
  });
});

describe('cancelling approved leave', () => {
  beforeEach(() => approveRequest(plant.supervisor, requestId));

  it('notifies the supervisor', async () => {
    await cancelAs(plant.worker);

    expect(await listNotificationTypes(plant, plant.supervisor)).toContain('leaveCancelled');
  });

  it('leaves the shift open', async () => {
    await cancelAs(plant.worker);

    expect(await plant.findShift(shift)).toMatchObject({ memberIds: [], isOpen: true });
  });

  it('is denied to the worker once it has started', async () => {
    await expect(cancelAs(plant.worker, { now: shift.start })).rejects.toMatchObject({
      code: 'requestNotCancellable',
    });
  });

  it('by a supervisor notifies the worker', async () => {
    await cancelAs(plant.supervisor, { now: shift.start });

    expect(await listNotificationTypes(plant, plant.worker)).toContain('requestCancelled');
  });

  it('lets the supervisor restore the displaced shift', async () => {
    await cancelAs(plant.worker);

    await restoreShifts();

    expect(await plant.findShift(shift)).toMatchObject({
      memberIds: [plant.worker.id],
      isOpen: false,
    });
  });

  it('notifies the worker of a restored shift', async () => {
    await cancelAs(plant.worker);

    await restoreShifts();

    expect(await listNotificationTypes(plant, plant.worker)).toContain('shiftAssigned');
  });

  it('is required before a restoration', async () => {
    expect(await restoreShifts()).toEqual({ restoredCount: 0 });
  });

  it('does not let the supervisor restore a shift that was not displaced', async () => {
    await cancelAs(plant.worker);

    expect(await restoreShifts([await plant.addShift()])).toEqual({ restoredCount: 0 });
  });

  it('does not exempt a restoration from the constraint check', async () => {
    await cancelAs(plant.worker);
    await plant.addShift({ startDate: '2027-03-15', ...LATE_TIMES, members: [plant.worker] });

    await expect(restoreShifts()).rejects.toMatchObject({ code: 'rulesViolated' });
  });
});
