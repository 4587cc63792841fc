import { LATE_TIMES } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { approveRequest, listNotificationTypes, submitOffer } from '../../support/requests.js';
import { callAs } from '../../support/server.js';

let plant;
let shift;

beforeEach(async () => {
  plant = await createTestPlant();
  shift = await plant.addShift({ isOpen: true });
});

function addConflictingShift(status) {
  return plant.addShift({
    members: [plant.worker],
    startDate: '2027-03-09',
    ...LATE_TIMES,
    status,
  });
}

describe('offering', () => {
  it('leaves the shift unchanged until a supervisor confirms', async () => {
    await submitOffer(plant.worker, shift);

    expect(await plant.findShift(shift)).toEqual(shift);
  });

  it('is rejected with the rule that would break', async () => {
    await addConflictingShift('published');

    await expect(submitOffer(plant.worker, shift)).rejects.toMatchObject({
      code: 'offerBreaksRule',
      details: { violations: [{ ruleName: 'minRestHours' }] },
    });
  });

  it('ignores a conflicting draft, which the approval then reports', async () => {
    await addConflictingShift('draft');

    const requestId = await submitOffer(plant.worker, shift);

    await expect(approveRequest(plant.supervisor, requestId)).rejects.toMatchObject({
      code: 'rulesViolated',
    });
  });

  it.each([
    ['is not open', { isOpen: false }, 'shiftNotOpen'],
    ['has ended', { startDate: '2027-03-08' }, 'shiftEnded'],
    ['is a draft', { status: 'draft' }, 'notFound'],
    ['needs a skill that the worker lacks', { requiredSkills: ['Forklift'] }, 'offerBreaksRule'],
  ])('is rejected when the shift %s', async (_description, fields, code) => {
    const otherShift = await plant.addShift({ isOpen: true, ...fields });

    await expect(submitOffer(plant.worker, otherShift)).rejects.toMatchObject({ code });
  });

  it('is possible again after a withdrawal', async () => {
    await callAs(plant.worker, 'cancelRequest', {
      requestId: await submitOffer(plant.worker, shift),
    });

    const requestId = await submitOffer(plant.worker, shift);

    expect(await plant.findDocument('requests', requestId)).toMatchObject({ status: 'pending' });
  });
});

describe('approving an offer', () => {
  it('assigns the worker and closes the full shift', async () => {
    await approveRequest(plant.supervisor, await submitOffer(plant.worker, shift));

    expect(await plant.findShift(shift)).toMatchObject({
      memberIds: [plant.worker.id],
      isOpen: false,
    });
  });

  it('declines the other offers with a notification when the shift fills', async () => {
    const colleague = await plant.addMember();
    const otherRequestId = await submitOffer(colleague, shift);

    await approveRequest(plant.supervisor, await submitOffer(plant.worker, shift));

    expect(await plant.findDocument('requests', otherRequestId)).toMatchObject({
      status: 'declined',
      closeCause: 'shiftFilled',
    });
    expect(await listNotificationTypes(plant, colleague)).toEqual(['requestClosed']);
  });

  it('succeeds for one of two offers that race for the last position', async () => {
    const firstRequestId = await submitOffer(plant.worker, shift);
    const secondRequestId = await submitOffer(await plant.addMember(), shift);

    const results = await Promise.allSettled([
      approveRequest(plant.supervisor, firstRequestId),
      approveRequest(plant.manager, secondRequestId),
    ]);

    const requests = await plant.listDocuments('requests');
    expect(results.filter(({ reason }) => reason)).toMatchObject([
      { reason: { code: 'requestNotPending' } },
    ]);
    expect(requests.map(({ status }) => status).sort()).toEqual(['approved', 'declined']);
    expect((await plant.findShift(shift)).memberIds).toHaveLength(1);
  });

  it('is rejected once the shift has ended', async () => {
    const input = { requestId: await submitOffer(plant.worker, shift), decision: 'approve' };

    await expect(
      callAs(plant.supervisor, 'decideRequest', input, { now: shift.end }),
    ).rejects.toMatchObject({ code: 'shiftEnded' });
  });
});

describe('checkOpenShifts', () => {
  async function checkShifts(shifts) {
    const { assessments } = await callAs(plant.worker, 'checkOpenShifts', {
      shiftIds: shifts.map(({ id }) => id),
    });
    return assessments;
  }

  it('returns the violations and hours that follow from published shifts', async () => {
    await addConflictingShift('published');

    expect(await checkShifts([shift])).toMatchObject([
      { shiftId: shift.id, weeklyHours: 16, violations: [{ ruleName: 'minRestHours' }] },
    ]);
  });

  it('reveals no draft through violations or hours', async () => {
    await addConflictingShift('draft');

    expect(await checkShifts([shift])).toMatchObject([{ weeklyHours: 8, violations: [] }]);
  });

  it('omits drafts and shifts of other departments', async () => {
    const hiddenShifts = await plant.addShifts([
      { status: 'draft' },
      { departmentId: plant.packing.id },
    ]);

    expect(await checkShifts(hiddenShifts)).toEqual([]);
  });
});
