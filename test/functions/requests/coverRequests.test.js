import { LATE_TIMES } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import {
  approveRequest,
  listNotificationTypes,
  submitAcceptedCover,
  submitCover,
} from '../../support/requests.js';
import { callAs } from '../../support/server.js';
import { deleteShiftAs } from '../../support/shifts.js';

let plant;
let colleague;
let shift;

beforeEach(async () => {
  plant = await createTestPlant();
  colleague = await plant.addMember({ name: 'Tom Reid', phone: '07700 900123' });
  shift = await plant.addShift({ members: [plant.worker] });
});

describe('asking for cover', () => {
  it('notifies only the named colleague', async () => {
    await submitCover(plant.worker, shift, { colleague });

    expect(await plant.listDocuments('notifications')).toMatchObject([
      { memberId: colleague.id, type: 'coverAsked' },
    ]);
  });

  it('rejects a shift that the caller is not on', async () => {
    await expect(submitCover(colleague, shift)).rejects.toMatchObject({ code: 'notOnShift' });
  });

  it('rejects a shift that has started', async () => {
    const runningShift = await plant.addShift({
      members: [plant.worker],
      startDate: '2027-03-09',
      startTime: '05:00',
    });

    await expect(submitCover(plant.worker, runningShift)).rejects.toMatchObject({
      code: 'coverTooLate',
    });
  });

  it('reports a draft as missing', async () => {
    const draft = await plant.addShift({
      members: [plant.worker],
      startDate: '2027-03-12',
      status: 'draft',
    });

    await expect(submitCover(plant.worker, draft)).rejects.toMatchObject({ code: 'notFound' });
  });

  it('rejects a colleague who has not signed in', async () => {
    const invitedMember = await plant.addMember({ status: 'invited' });

    await expect(
      submitCover(plant.worker, shift, { colleague: invitedMember }),
    ).rejects.toMatchObject({ code: 'invalidColleague' });
  });

  it('rejects a second live request for the shift', async () => {
    await submitCover(plant.worker, shift);

    await expect(submitCover(plant.worker, shift, { colleague })).rejects.toMatchObject({
      code: 'duplicateRequest',
    });
  });

  it('is cancelled with its shift', async () => {
    await submitCover(plant.worker, shift);

    await deleteShiftAs(plant.supervisor, shift);

    expect(await plant.listDocuments('requests')).toMatchObject([
      { status: 'cancelled', closeCause: 'shiftCancelled' },
    ]);
  });
});

describe('answerCoverRequest', () => {
  it('passes an accepted request to the supervisor', async () => {
    await submitAcceptedCover(plant.worker, shift, { colleague });

    expect(await listNotificationTypes(plant, plant.supervisor)).toEqual(['requestReceived']);
  });

  it('leaves the shift with the requester', async () => {
    await submitAcceptedCover(plant.worker, shift, { colleague });

    expect(await plant.findShift(shift)).toEqual(shift);
  });

  it('lets the colleague decline after accepting', async () => {
    const requestId = await submitAcceptedCover(plant.worker, shift, { colleague });

    await callAs(colleague, 'answerCoverRequest', { requestId, isAccepted: false });

    expect(await plant.findDocument('requests', requestId)).toMatchObject({
      status: 'declined',
      decidedBy: colleague.id,
    });
  });

  it('notifies the requester when the colleague declines', async () => {
    const requestId = await submitAcceptedCover(plant.worker, shift, { colleague });

    await callAs(colleague, 'answerCoverRequest', { requestId, isAccepted: false });

    expect(await listNotificationTypes(plant, plant.worker)).toContain('coverDeclined');
  });

  it('rejects anyone but the named colleague', async () => {
    const requestId = await submitCover(plant.worker, shift, { colleague });

    await expect(
      callAs(plant.worker, 'answerCoverRequest', { requestId, isAccepted: true }),
    ).rejects.toMatchObject({ code: 'requestForbidden' });
  });
});

describe('approving cover', () => {
  it('is rejected until the named colleague accepts', async () => {
    const requestId = await submitCover(plant.worker, shift, { colleague });

    await expect(approveRequest(plant.supervisor, requestId)).rejects.toMatchObject({
      code: 'coverNotAccepted',
    });
  });

  it('assigns the colleague in place of the requester', async () => {
    await approveRequest(
      plant.supervisor,
      await submitAcceptedCover(plant.worker, shift, { colleague }),
    );

    expect((await plant.findShift(shift)).memberIds).toEqual([colleague.id]);
  });

  it('notifies the colleague', async () => {
    await approveRequest(
      plant.supervisor,
      await submitAcceptedCover(plant.worker, shift, { colleague }),
    );

    expect(await listNotificationTypes(plant, colleague)).toContain('coverApproved');
  });

  it('opens the shift when nobody is named or picked', async () => {
    await approveRequest(plant.supervisor, await submitCover(plant.worker, shift));

    expect(await plant.findShift(shift)).toMatchObject({ memberIds: [], isOpen: true });
  });

  it('assigns the person whom the supervisor picks, without letting them read the request', async () => {
    await approveRequest(plant.supervisor, await submitCover(plant.worker, shift), {
      coverMemberId: colleague.id,
    });

    expect((await plant.findShift(shift)).memberIds).toEqual([colleague.id]);
    expect(await plant.listDocuments('requests')).toMatchObject([
      { coverMemberId: null, coverMemberName: 'Tom Reid' },
    ]);
  });
});

describe('listCoverColleagues', () => {
  async function listColleagues() {
    const { colleagues } = await callAs(plant.worker, 'listCoverColleagues', { shiftId: shift.id });
    return colleagues;
  }

  it('returns only the names of the signed-in members of the department', async () => {
    await plant.addMember({ status: 'invited' });
    await plant.addMember({ departmentIds: [plant.packing.id] });

    expect(await listColleagues()).toEqual([
      { id: colleague.id, name: 'Tom Reid', distinctName: 'Tom Reid', isEligible: true },
    ]);
  });

  it.each([
    ['published', false],
    ['draft', true],
  ])('with a conflicting %s shift reports isEligible %s', async (status, isEligible) => {
    await plant.addShift({ members: [colleague], startDate: '2027-03-09', ...LATE_TIMES, status });

    expect(await listColleagues()).toMatchObject([{ isEligible }]);
  });

  it('rejects a shift of another department', async () => {
    shift = await plant.addShift({ departmentId: plant.packing.id });

    await expect(listColleagues()).rejects.toMatchObject({ code: 'notFound' });
  });
});
