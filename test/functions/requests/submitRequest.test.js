import { createTestId } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import {
  listNotificationTypes,
  NEXT_TUESDAY,
  submitHoliday,
  submitRequest,
} from '../../support/requests.js';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

describe('submitRequest', () => {
  it('stores a pending holiday for the departments of the caller', async () => {
    await submitHoliday(plant.worker);

    expect(await plant.listDocuments('requests')).toMatchObject([
      {
        memberId: plant.worker.id,
        status: 'pending',
        departmentIds: [plant.assembly.id],
        from: Date.parse('2027-03-16T00:00:00Z'),
        to: Date.parse('2027-03-17T00:00:00Z'),
      },
    ]);
  });

  it('leaves drafts out of shiftCount', async () => {
    await plant.addShifts([
      { startDate: NEXT_TUESDAY, members: [plant.worker] },
      { startDate: '2027-03-17', members: [plant.worker], status: 'draft' },
    ]);

    await submitHoliday(plant.worker, { toDate: '2027-03-17' });

    expect(await plant.listDocuments('requests')).toMatchObject([{ shiftCount: 1 }]);
  });

  it('stores a claim under the one department that it names', async () => {
    await submitRequest(plant.worker, {
      type: 'overtime',
      date: '2027-03-08',
      hours: 1.5,
      departmentId: plant.packing.id,
    });

    expect(await plant.listDocuments('requests')).toMatchObject([
      { hours: 1.5, fromDate: '2027-03-08', departmentIds: [plant.packing.id] },
    ]);
  });

  it('rejects a holiday in the past', async () => {
    await expect(
      submitHoliday(plant.worker, { fromDate: '2027-03-08', toDate: '2027-03-08' }),
    ).rejects.toMatchObject({ code: 'holidayInPast' });
  });

  it('accepts an absence in the past', async () => {
    await submitRequest(plant.worker, {
      type: 'absence',
      fromDate: '2027-03-08',
      toDate: '2027-03-08',
    });

    expect(await plant.listDocuments('requests')).toMatchObject([
      { type: 'absence', status: 'pending' },
    ]);
  });

  it('does not overwrite the request of another member with the same id', async () => {
    const requestId = await submitHoliday(plant.supervisor);

    await expect(submitHoliday(plant.worker, { requestId })).rejects.toMatchObject({
      code: 'requestForbidden',
    });
  });
});

describe('a double submit', () => {
  async function countDocuments() {
    const collections = await Promise.all(
      ['requests', 'auditEntries', 'notifications'].map(plant.listDocuments),
    );
    return collections.map(({ length }) => length);
  }

  it('with one id succeeds twice, and writes one request, audit entry and notification', async () => {
    const requestId = createTestId();

    await Promise.all([
      submitHoliday(plant.worker, { requestId }),
      submitHoliday(plant.worker, { requestId }),
    ]);

    expect(await countDocuments()).toEqual([1, 1, 1]);
  });

  it('with two ids rejects one as a duplicate', async () => {
    const results = await Promise.allSettled([
      submitHoliday(plant.worker),
      submitHoliday(plant.worker),
    ]);

    expect(results.filter(({ reason }) => reason)).toMatchObject([
      { reason: { code: 'duplicateRequest' } },
    ]);
    expect(await countDocuments()).toEqual([1, 1, 1]);
  });
});

describe('the notification of a new request', () => {
  it('reaches only the supervisors of its departments', async () => {
    await plant.addMember({ appRole: 'supervisor', departmentIds: [plant.packing.id] });

    const requestId = await submitHoliday(plant.worker);

    expect(await plant.listDocuments('notifications')).toMatchObject([
      { memberId: plant.supervisor.id, type: 'requestReceived', requestId },
    ]);
  });

  it('reaches the managers when no supervisor can decide it', async () => {
    await submitHoliday(plant.supervisor);

    expect(await listNotificationTypes(plant, plant.manager)).toEqual(['requestReceived']);
  });
});
