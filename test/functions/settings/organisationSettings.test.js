import { DEFAULT_CONSTRAINTS } from '@rotaline/domain';

import { createTestLeave } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

function updateOrganisation(fields, caller = plant.manager) {
  return callAs(caller, 'updateOrganisation', {
    organisationName: 'Northfield Works',
    timeZone: 'Europe/London',
    ...fields,
  });
}

function updateConstraints(fields, caller = plant.manager) {
  return callAs(caller, 'updateConstraints', { ...DEFAULT_CONSTRAINTS, ...fields });
}

describe('updateOrganisation', () => {
  it('renames an organisation that has shifts', async () => {
    await plant.addShift();

    await updateOrganisation({ organisationName: 'Southfield' });

    expect(await plant.store.getOrganisation()).toEqual({
      ...plant.organisation,
      name: 'Southfield',
    });
  });

  it('changes timeZone while there are no shifts', async () => {
    await updateOrganisation({ timeZone: 'Europe/Vienna' });

    expect((await plant.store.getOrganisation()).timeZone).toBe('Europe/Vienna');
  });

  it('rejects a timeZone change once a shift exists', async () => {
    await plant.addShift({ status: 'draft' });

    await expect(updateOrganisation({ timeZone: 'Europe/Vienna' })).rejects.toMatchObject({
      code: 'timeZoneLocked',
    });
  });

  it('keeps booked leave on its local dates when timeZone changes', async () => {
    await plant.addDocument(
      'requests',
      createTestLeave({ member: plant.worker, fromDate: '2027-03-16' }),
    );

    await updateOrganisation({ timeZone: 'Europe/Vienna' });

    expect(await plant.listDocuments('requests')).toMatchObject([
      { from: Date.parse('2027-03-16T00:00+01:00'), to: Date.parse('2027-03-17T00:00+01:00') },
    ]);
  });

  it('rejects an unknown timeZone', async () => {
    await expect(updateOrganisation({ timeZone: 'Europe/Leeds' })).rejects.toMatchObject({
      details: { issues: [{ path: ['timeZone'] }] },
    });
  });

  it('rejects a supervisor', async () => {
    await expect(updateOrganisation({}, plant.supervisor)).rejects.toMatchObject({
      code: 'roleForbidden',
    });
  });
});

describe('updateConstraints', () => {
  it('stores the limits', async () => {
    await updateConstraints({ averagingWeeks: 17, minRestHours: 10.5 });

    expect(await plant.store.getConstraints()).toMatchObject({
      averagingWeeks: 17,
      minRestHours: 10.5,
    });
  });

  it('audits the previous and the new value', async () => {
    await updateConstraints({ maxHoursWeek: 60 });

    expect(await plant.listDocuments('auditEntries')).toMatchObject([
      { before: { maxHoursWeek: 48 }, after: { maxHoursWeek: 60 } },
    ]);
  });

  it('writes no audit entry when no limit changes', async () => {
    await updateConstraints();

    expect(await plant.listDocuments('auditEntries')).toEqual([]);
  });

  it.each([
    ['averagingWeeks', 0],
    ['averagingWeeks', 27],
    ['maxConsecutiveDays', 5.5],
    ['maxHoursWeek', 169],
    ['minRestHours', -1],
    ['maxShiftHours', '12'],
  ])('rejects %s of %p', async (name, value) => {
    await expect(updateConstraints({ [name]: value })).rejects.toMatchObject({
      details: { issues: [{ path: [name] }] },
    });
  });

  it('rejects a supervisor', async () => {
    await expect(updateConstraints({}, plant.supervisor)).rejects.toMatchObject({
      code: 'roleForbidden',
    });
  });
});
