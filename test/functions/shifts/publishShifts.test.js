import { listDates } from '@rotaline/domain';

import { createTestMember } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

describe('publishing', () => {
  function callWithSelection(name, fields) {
    return callAs(plant.supervisor, name, {
      departmentIds: [plant.assembly.id],
      fromDate: '2027-03-08',
      toDate: '2027-03-14',
      ...fields,
    });
  }

  async function listPublishedIds() {
    const shifts = await plant.listDocuments('shifts');
    return shifts.filter((shift) => shift.status === 'published').map((shift) => shift.id);
  }

  it('previews the understaffed drafts', async () => {
    const [understaffedShift] = await plant.addShifts([
      { status: 'draft', requiredCount: 3, members: [plant.worker] },
      { status: 'draft', members: [plant.supervisor] },
    ]);

    expect(await callWithSelection('previewPublication')).toMatchObject({
      draftCount: 2,
      memberCount: 2,
      vacancyCount: 2,
      understaffedShifts: [{ id: understaffedShift.id }],
    });
  });

  it('publishes only the selected departments and dates', async () => {
    const [selectedShift] = await plant.addShifts([
      { status: 'draft' },
      { status: 'draft', startDate: '2027-03-15' },
      { status: 'draft', departmentId: plant.packing.id },
    ]);

    await callWithSelection('publishShifts');

    expect(await listPublishedIds()).toEqual([selectedShift.id]);
  });

  it('publishes only the given templateRunId', async () => {
    const [runShift] = await plant.addShifts([
      { status: 'draft', templateRunId: 'run' },
      { status: 'draft' },
    ]);

    await callWithSelection('publishShifts', { templateRunId: 'run' });

    expect(await listPublishedIds()).toEqual([runShift.id]);
  });

  it('schedules the reminders', async () => {
    await plant.addShift({ status: 'draft', members: [plant.worker] });

    await callWithSelection('publishShifts');

    expect(await plant.listDocuments('assignments')).toMatchObject([
      { remindAt: Date.parse('2027-03-10T05:00:00Z') },
    ]);
  });

  it('sends each member one summary across several chunks', async () => {
    const members = Array.from({ length: 70 }, () => createTestMember({ orgId: plant.orgId }));
    await plant.addDocuments('members', members);
    await plant.addShifts(
      listDates('2027-04-01', '2027-04-30').map((startDate) => ({
        status: 'draft',
        startDate,
        members,
      })),
    );

    await callWithSelection('publishShifts', { fromDate: '2027-04-01', toDate: '2027-04-30' });

    const notifications = await plant.listDocuments('notifications');
    expect(notifications.map(({ messageParams }) => messageParams.count)).toEqual(
      Array(70).fill(30),
    );
  });
});
