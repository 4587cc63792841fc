import { HOUR_MS, listDates } from '@rotaline/domain';
import { range } from 'es-toolkit';

import { FROZEN_NOW } from '../../support/emulators.js';
import {
  createTestLeave,
  createTestMember,
  DAY_TIMES,
  LATE_TIMES,
} from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { approveRequest, submitRequest } from '../../support/requests.js';
import { callAs } from '../../support/server.js';

let plant;
let shift;

beforeEach(async () => {
  plant = await createTestPlant();
  shift = await plant.addShift();
});

describe('listCoverCandidates', () => {
  function listCandidates(options) {
    return callAs(plant.supervisor, 'listCoverCandidates', { shiftId: shift.id, ...options });
  }

  it('ranks the people of the site, own department first', async () => {
    const otherSiteDepartment = await plant.addDocument('departments', {
      siteId: 'york',
      name: 'Dispatch',
      archived: false,
    });
    await plant.addMember({ name: 'Abe Cox', departmentIds: [plant.packing.id] });
    await plant.addMember({ name: 'Kit Walsh', departmentIds: [otherSiteDepartment.id] });
    await plant.addMember({ name: 'Eli Moss', status: 'removed' });

    expect((await listCandidates()).eligibleCandidates).toMatchObject([
      { name: 'Asha Patel' },
      { name: 'Abe Cox' },
    ]);
  });

  it.each([
    [false, 1],
    [true, 301],
  ])(
    'on a site of over 300 people, with isWholeSite %s, ranks %d',
    async (isWholeSite, expectedCount) => {
      await plant.addDocuments(
        'members',
        range(300).map(() => createTestMember({ departmentIds: [plant.packing.id] })),
      );

      const { eligibleCandidates, isPartial } = await listCandidates({ isWholeSite });

      expect(eligibleCandidates).toHaveLength(expectedCount);
      expect(isPartial).toBe(!isWholeSite);
    },
  );

  it('adds rostered overtime from three weeks ago to approved claims', async () => {
    await plant.addShifts(
      listDates('2027-02-15', '2027-02-18').map((startDate) => ({
        startDate,
        ...DAY_TIMES,
        members: [plant.worker],
      })),
    );
    const claim = {
      type: 'overtime',
      date: '2027-03-01',
      hours: 1.5,
      departmentId: plant.assembly.id,
    };
    await approveRequest(plant.supervisor, await submitRequest(plant.worker, claim));

    expect((await listCandidates()).eligibleCandidates).toMatchObject([
      { recentOvertimeHours: 9.5 },
    ]);
  });

  it('names the person whose leave vacated the shift, and blocks them', async () => {
    await plant.addDocument(
      'requests',
      createTestLeave({
        member: plant.worker,
        fromDate: shift.startDate,
        displacedShiftIds: [shift.id],
      }),
    );

    expect(await listCandidates()).toMatchObject({
      displacingLeave: [{ memberName: 'Asha Patel', type: 'holiday' }],
      blockedCandidates: [{ name: 'Asha Patel', errors: [{ ruleName: 'approvedLeave' }] }],
    });
  });

  it('rejects a shift of another department', async () => {
    shift = await plant.addShift({ departmentId: plant.packing.id });

    await expect(listCandidates()).rejects.toMatchObject({ code: 'departmentForbidden' });
  });
});

describe('announceOpenShift', () => {
  function announceShift(options) {
    return callAs(plant.supervisor, 'announceOpenShift', { shiftId: shift.id }, options);
  }

  it('opens the shift', async () => {
    await announceShift();

    expect((await plant.findShift(shift)).isOpen).toBe(true);
  });

  it('notifies only the eligible people of the department', async () => {
    await plant.addMember({ departmentIds: [plant.packing.id] });
    await plant.addShift({
      startDate: '2027-03-09',
      ...LATE_TIMES,
      members: [await plant.addMember()],
    });

    await announceShift();

    expect(await plant.listDocuments('notifications')).toMatchObject([
      { memberId: plant.worker.id, type: 'openShift', shiftId: shift.id },
    ]);
  });

  it.each([
    [HOUR_MS - 1, 0],
    [HOUR_MS, 1],
  ])('when repeated after %d ms notifies %d people', async (delayMs, notifiedCount) => {
    await announceShift();

    expect(await announceShift({ now: FROZEN_NOW + delayMs })).toEqual({ notifiedCount });
  });

  it('rejects a draft', async () => {
    shift = await plant.addShift({ status: 'draft' });

    await expect(announceShift()).rejects.toMatchObject({ code: 'shiftNotPublished' });
  });

  it('rejects a full shift', async () => {
    shift = await plant.addShift({ members: [plant.worker] });

    await expect(announceShift()).rejects.toMatchObject({ code: 'shiftFull' });
  });
});
