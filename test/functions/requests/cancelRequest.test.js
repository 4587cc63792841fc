import { runTransaction } from '../../../functions/core/index.js';
import { syncMemberRequests } from '../../../functions/requests/syncMemberRequests.js';
import { LATE_TIMES } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import {
  approveRequest,
  listNotificationTypes,
  NEXT_TUESDAY,
  submitCover,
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

  it('notifies the supervisor and leaves the shift open', async () => {
    await cancelAs(plant.worker);

    expect(await listNotificationTypes(plant, plant.supervisor)).toContain('leaveCancelled');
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

describe('syncMemberRequests', () => {
  function changeMembers(members, fields) {
    const changes = members.map((before) => ({ before, after: { ...before, ...fields } }));
    return runTransaction(plant.context, (context) => syncMemberRequests(context, changes));
  }

  it('copies both new names to a cover request', async () => {
    const colleague = await plant.addMember();
    const coverRequestId = await submitCover(plant.worker, shift, { colleague });

    await changeMembers([plant.worker, colleague], { name: 'Sam Rao' });

    expect(await plant.findDocument('requests', coverRequestId)).toMatchObject({
      memberName: 'Sam Rao',
      coverMemberName: 'Sam Rao',
    });
  });

  it('copies a new name and new departments to pending leave', async () => {
    await changeMembers([plant.worker], { name: 'Asha Rao', departmentIds: [plant.packing.id] });

    expect(await plant.listDocuments('requests')).toMatchObject([
      { memberName: 'Asha Rao', departmentIds: [plant.packing.id] },
    ]);
  });

  it('cancels the pending requests of a removed member', async () => {
    await changeMembers([plant.worker], { status: 'removed' });

    expect(await plant.listDocuments('requests')).toMatchObject([
      { status: 'cancelled', closeCause: 'memberRemoved' },
    ]);
  });

  it('notifies a requester whose named colleague is removed', async () => {
    const colleague = await plant.addMember();
    await submitCover(plant.worker, shift, { colleague });

    await changeMembers([colleague], { status: 'removed' });

    expect(await listNotificationTypes(plant, plant.worker)).toEqual(['requestCancelled']);
  });
});
