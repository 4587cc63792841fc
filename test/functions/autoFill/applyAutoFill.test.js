import { listDates } from '@rotaline/domain';

import { serverDependencies } from '../../support/emulators.js';
import { LATE_TIMES, createTestLeave, createTestMember } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';

let plant;

function applyToShifts(shifts, { members = [plant.worker], ...fields } = {}) {
  const assignments = shifts.flatMap((shift) =>
    members.map((member) => ({ shiftId: shift.id, memberId: member.id })),
  );
  return callAs(plant.supervisor, 'applyAutoFill', { runId: 'run', assignments, ...fields });
}

function undoRun(options) {
  return callAs(plant.supervisor, 'undoAutoFill', { runId: 'run' }, options);
}

beforeEach(async () => {
  plant = await createTestPlant();
});

afterEach(() => jest.restoreAllMocks());

describe('applyAutoFill', () => {
  const ALL_SKIPPED = { appliedCount: 0, skippedCount: 1 };

  it('adds the member beside existing assignments', async () => {
    const shift = await plant.addShift({ requiredCount: 2, members: [plant.supervisor] });

    await applyToShifts([shift]);

    expect((await plant.findShift(shift)).memberIds).toEqual([
      plant.supervisor.id,
      plant.worker.id,
    ]);
  });

  it('writes one audit entry and one notification, also when it is retried', async () => {
    const shifts = await plant.addShifts([{}, { startDate: '2027-03-11' }]);
    await applyToShifts(shifts);

    expect(await applyToShifts(shifts)).toEqual({ appliedCount: 2, skippedCount: 0 });
    expect(await plant.listDocuments('auditEntries')).toMatchObject([
      { eventName: 'autoFillApplied', action: 'assign', messageParams: { count: 2 } },
    ]);
    expect(await plant.listDocuments('notifications')).toMatchObject([
      { memberId: plant.worker.id, type: 'shiftsAssigned' },
    ]);
  });

  it('skips a member whose leave was approved after the proposal', async () => {
    await plant.addDocument(
      'requests',
      createTestLeave({ member: plant.worker, fromDate: '2027-03-10' }),
    );

    expect(await applyToShifts([await plant.addShift()])).toEqual(ALL_SKIPPED);
  });

  it.each([{ status: 'removed' }, { departmentIds: [] }])(
    'skips a member with %j',
    async (fields) => {
      await plant.updateDocument('members', plant.worker.id, fields);

      expect(await applyToShifts([await plant.addShift()])).toEqual(ALL_SKIPPED);
    },
  );

  it('skips shifts that are full, cancelled, started or deleted', async () => {
    const shifts = await plant.addShifts([
      { members: [plant.supervisor] },
      { status: 'cancelled' },
      { startDate: '2027-03-08' },
    ]);

    expect(await applyToShifts([...shifts, { id: 'deleted' }])).toEqual({
      appliedCount: 0,
      skippedCount: 4,
    });
  });

  it('skips new overtime when allowOvertime is false', async () => {
    await plant.updateDocument('constraints', 'current', { overtimeAfterHoursWeek: 7 });

    expect(await applyToShifts([await plant.addShift()], { allowOvertime: false })).toEqual(
      ALL_SKIPPED,
    );
  });

  it('checks the assignments against each other', async () => {
    const shifts = await plant.addShifts([{}, LATE_TIMES]);

    expect(await applyToShifts(shifts)).toEqual({ appliedCount: 1, skippedCount: 1 });
  });

  it('sees a conflict that is committed just before its transaction', async () => {
    const shift = await plant.addShift();
    const { firestore } = serverDependencies;
    jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async (operation) => {
      await plant.addShift({ members: [plant.worker] });
      return firestore.runTransaction(operation);
    });

    expect(await applyToShifts([shift])).toEqual(ALL_SKIPPED);
  });

  it('writes nothing when one shift is in another supervisor’s department', async () => {
    const shifts = await plant.addShifts([{}, { departmentId: plant.packing.id }]);

    await expect(applyToShifts(shifts)).rejects.toMatchObject({ code: 'departmentForbidden' });
    expect(await plant.listDocuments('assignments')).toEqual([]);
  });

  it('finishes a run that failed after its first chunk, as one run that can be undone', async () => {
    const createWorker = () => createTestMember({ departmentIds: [plant.assembly.id] });
    const members = await plant.addDocuments('members', Array.from({ length: 340 }, createWorker));
    const shifts = await plant.addShifts(
      listDates('2027-03-10', '2027-03-15').map((startDate) => ({
        startDate,
        status: 'draft',
        requiredCount: 340,
      })),
    );
    const { firestore } = serverDependencies;
    const runTransaction = firestore.runTransaction.bind(firestore);
    jest
      .spyOn(firestore, 'runTransaction')
      .mockImplementationOnce(runTransaction)
      .mockRejectedValueOnce(new Error('Firestore is unavailable'));
    await expect(applyToShifts(shifts, { members })).rejects.toThrow('Firestore is unavailable');

    expect(await applyToShifts(shifts, { members })).toEqual({
      appliedCount: 2_040,
      skippedCount: 0,
    });
    expect(await undoRun()).toEqual({ revertedShiftCount: 6 });
  });
});

describe('undoAutoFill', () => {
  it('removes only the run’s assignments and reopens the shift', async () => {
    const shift = await plant.addShift({
      requiredCount: 2,
      members: [plant.supervisor],
      isOpen: true,
    });
    await applyToShifts([shift]);

    await undoRun();

    expect(await plant.findShift(shift)).toMatchObject({
      memberIds: [plant.supervisor.id],
      isOpen: true,
    });
  });

  it('keeps an assignment that the run skipped because it already existed', async () => {
    const shifts = await plant.addShifts([
      { members: [plant.worker] },
      { startDate: '2027-03-11' },
    ]);
    await applyToShifts(shifts);

    await undoRun();

    expect(await plant.listDocuments('assignments')).toMatchObject([{ shiftId: shifts[0].id }]);
  });

  it('is audited once when it is retried', async () => {
    await applyToShifts([await plant.addShift()]);
    await undoRun();

    await undoRun();

    const eventNames = (await plant.listDocuments('auditEntries')).map(
      ({ eventName }) => eventName,
    );
    expect(eventNames.sort()).toEqual(['autoFillApplied', 'autoFillUndone']);
  });

  it('keeps a shift that has started', async () => {
    const shift = await plant.addShift();
    await applyToShifts([shift]);

    expect(await undoRun({ now: shift.start })).toEqual({ revertedShiftCount: 0 });
  });

  it('does nothing once a later run has replaced runId', async () => {
    const [firstShift, secondShift] = await plant.addShifts([{}, { startDate: '2027-03-11' }]);
    await applyToShifts([firstShift]);
    await applyToShifts([secondShift], { runId: 'laterRun' });

    expect(await undoRun()).toEqual({ revertedShiftCount: 0 });
  });

  it('rejects a supervisor who has left the department', async () => {
    await applyToShifts([await plant.addShift()]);
    await plant.updateDocument('members', plant.supervisor.id, { departmentIds: [] });

    await expect(undoRun()).rejects.toMatchObject({ code: 'departmentForbidden' });
  });
});
