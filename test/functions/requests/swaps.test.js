import { getViolationKey } from '@rotaline/domain';

import { DAY_TIMES, LATE_TIMES } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { approveRequest, submitAcceptedCover } from '../../support/requests.js';
import { callAs } from '../../support/server.js';

let plant;
let colleague;
let shift;
let swapShift;

// The two shifts touch, so either half of the swap alone leaves someone with no rest.
beforeEach(async () => {
  plant = await createTestPlant();
  colleague = await plant.addMember({ name: 'Tom Reid' });
  [shift, swapShift] = await plant.addShifts([
    { members: [plant.worker] },
    { members: [colleague], ...LATE_TIMES },
  ]);
});

function submitSwap() {
  return submitAcceptedCover(plant.worker, shift, { colleague, swapShift });
}

async function listMemberIds() {
  const shifts = await Promise.all([shift, swapShift].map(plant.findShift));
  return shifts.map(({ memberIds }) => memberIds);
}

describe('approving a swap', () => {
  it('commits a swap that is legal only as a whole', async () => {
    await approveRequest(plant.supervisor, await submitSwap());

    expect(await listMemberIds()).toEqual([[colleague.id], [plant.worker.id]]);
  });

  it('rejects one half of that swap alone', async () => {
    const requestId = await submitAcceptedCover(plant.worker, shift, { colleague });

    await expect(approveRequest(plant.supervisor, requestId)).rejects.toMatchObject({
      code: 'rulesViolated',
    });
  });

  it('commits neither half when the second breaks a rule', async () => {
    await plant.addShift({ members: [plant.worker], startDate: '2027-03-11' });

    await expect(approveRequest(plant.supervisor, await submitSwap())).rejects.toMatchObject({
      code: 'rulesViolated',
    });

    expect(await listMemberIds()).toEqual([[plant.worker.id], [colleague.id]]);
    expect(await plant.listDocuments('requests')).toMatchObject([{ status: 'pending' }]);
  });

  it('rejects a swap whose shift in return has ended', async () => {
    shift = await plant.addShift({ members: [plant.worker], startDate: '2027-03-15' });
    const input = { requestId: await submitSwap(), decision: 'approve' };

    await expect(
      callAs(plant.supervisor, 'decideRequest', input, { now: swapShift.end }),
    ).rejects.toMatchObject({ code: 'shiftEnded' });
  });

  it('audits an override of the previewed violations', async () => {
    await plant.addShift({ members: [plant.worker], startDate: '2027-03-11' });
    const requestId = await submitSwap();
    const { violations } = await callAs(plant.supervisor, 'previewRequest', { requestId });

    await approveRequest(plant.supervisor, requestId, {
      override: { reason: 'Both agreed', violationKeys: violations.map(getViolationKey) },
    });

    expect(await plant.listDocuments('auditEntries')).toContainEqual(
      expect.objectContaining({
        action: 'assign',
        shiftId: swapShift.id,
        overrideReason: 'Both agreed',
      }),
    );
  });
});

describe('asking for a swap', () => {
  it('rejects a shift in return that the colleague is not on', async () => {
    swapShift = await plant.addShift({ startDate: '2027-03-12' });

    await expect(submitSwap()).rejects.toMatchObject({ code: 'notOnShift' });
  });

  it('is cancelled when the colleague leaves the shift in return', async () => {
    await submitSwap();

    await callAs(plant.supervisor, 'unassign', { shiftId: swapShift.id, memberId: colleague.id });

    expect(await plant.listDocuments('requests')).toMatchObject([{ status: 'cancelled' }]);
  });
});

describe('previewRequest of a swap', () => {
  it('states the overtime net of the shift given up', async () => {
    await plant.addShifts(
      ['2027-03-08', '2027-03-09', '2027-03-11', '2027-03-12'].map((startDate) => ({
        startDate,
        members: [plant.worker],
      })),
    );
    swapShift = await plant.addShift({
      members: [colleague],
      startDate: '2027-03-14',
      ...DAY_TIMES,
    });

    const { workloads } = await callAs(plant.supervisor, 'previewRequest', {
      requestId: await submitSwap(),
    });

    expect(workloads).toMatchObject([
      { memberName: 'Tom Reid', weeklyHours: 16, addedOvertimeHours: 0 },
      { memberName: 'Asha Patel', weeklyHours: 44, addedOvertimeHours: 4 },
    ]);
  });
});
