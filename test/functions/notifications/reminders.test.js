import { MINUTE_MS } from '@rotaline/domain';

import { sendDueReminders } from '../../../functions/notifications/sendDueReminders.js';
import { serverDependencies } from '../../support/emulators.js';
import { LATE_TIMES } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';
import { deleteShiftAs, updateShiftAs } from '../../support/shifts.js';

let plant;
let shift;

beforeEach(async () => {
  plant = await createTestPlant();
  shift = await plant.addShift({ members: [plant.worker] });
});

function runJobBefore({ start }, minutes) {
  return sendDueReminders({
    ...serverDependencies,
    clock: { now: () => start - minutes * MINUTE_MS },
  });
}

async function listReminders({ listDocuments } = plant) {
  const notifications = await listDocuments('notifications');
  return notifications.filter(({ type }) => type === 'shiftReminder');
}

async function saveShift(changes) {
  await updateShiftAs(plant.supervisor, shift, changes);
  return plant.findShift(shift);
}

function updateLead(reminderLeadMinutes) {
  return callAs(plant.worker, 'updateReminderLead', { reminderLeadMinutes });
}

describe('sendDueReminders', () => {
  it('sends a reminder to the member at the lead time', async () => {
    await runJobBefore(shift, 60);

    expect(await listReminders()).toMatchObject([{ memberId: plant.worker.id, shiftId: shift.id }]);
  });

  it.each([
    ['no reminder before the lead time', 61, 0],
    ['the reminder when the job runs late', 1, 1],
    ['no reminder once the shift has started', 0, 0],
  ])('sends %s', async (_description, minutes, expectedCount) => {
    await runJobBefore(shift, minutes);

    expect(await listReminders()).toHaveLength(expectedCount);
  });

  it('sends one reminder when the job runs twice in a row', async () => {
    await runJobBefore(shift, 60);
    await runJobBefore(shift, 60);

    expect(await listReminders()).toHaveLength(1);
  });

  it('sends one reminder when two runs overlap', async () => {
    await Promise.all([runJobBefore(shift, 60), runJobBefore(shift, 60)]);

    expect(await listReminders()).toHaveLength(1);
  });

  it('serves every organisation in one run', async () => {
    const otherPlant = await createTestPlant();
    await otherPlant.addShift({ members: [otherPlant.worker, otherPlant.supervisor] });

    await runJobBefore(shift, 60);

    expect(await listReminders()).toHaveLength(1);
    expect(await listReminders(otherPlant)).toHaveLength(2);
  });

  it('sends no reminder for a draft', async () => {
    const draft = await plant.addShift({
      members: [plant.worker],
      startDate: '2027-03-12',
      status: 'draft',
    });

    await runJobBefore(draft, 60);

    expect(await listReminders()).toEqual([]);
  });

  it('sends no reminder for a cancelled shift', async () => {
    await deleteShiftAs(plant.supervisor, shift);

    await runJobBefore(shift, 60);

    expect(await listReminders()).toEqual([]);
  });

  it('sends no reminder at the former time of a moved shift', async () => {
    await saveShift(LATE_TIMES);

    await runJobBefore(shift, 60);

    expect(await listReminders()).toEqual([]);
  });

  it.each([
    ['a second reminder after the start changes', LATE_TIMES, 2],
    ['no second reminder after the notes change', { notes: 'Bring gloves' }, 1],
  ])('sends %s', async (_description, changes, expectedCount) => {
    await runJobBefore(shift, 60);

    await runJobBefore(await saveShift(changes), 60);

    expect(await listReminders()).toHaveLength(expectedCount);
  });
});

describe('updateReminderLead', () => {
  it.each([15, 1440])('moves remindAt to %i minutes before the start', async (minutes) => {
    await updateLead(minutes);

    expect(await plant.listDocuments('assignments')).toMatchObject([
      { remindAt: shift.start - minutes * MINUTE_MS },
    ]);
  });

  it.each([14, 1441, 30.5, '60'])('rejects reminderLeadMinutes %p', async (minutes) => {
    await expect(updateLead(minutes)).rejects.toThrow(/^reminderLeadMinutes/);
  });

  it("leaves another member's reminder unchanged", async () => {
    await callAs(plant.supervisor, 'updateReminderLead', { reminderLeadMinutes: 15 });

    expect(await plant.listDocuments('assignments')).toMatchObject([
      { remindAt: shift.start - 60 * MINUTE_MS },
    ]);
  });

  it('does not repeat a reminder that has been sent', async () => {
    await runJobBefore(shift, 60);
    await updateLead(15);

    await runJobBefore(shift, 15);

    expect(await listReminders()).toHaveLength(1);
  });

  it('stores the lead time on the member and on their device tokens', async () => {
    await plant.addDocument('deviceTokens', { memberId: plant.worker.id, reminderLeadMinutes: 60 });

    await updateLead(30);

    expect(await plant.findDocument('members', plant.worker.id)).toMatchObject({
      reminderLeadMinutes: 30,
    });
    expect(await plant.listDocuments('deviceTokens')).toMatchObject([{ reminderLeadMinutes: 30 }]);
  });

  it('writes one audit entry when the call is repeated', async () => {
    await updateLead(30);
    await updateLead(30);

    expect(await plant.listDocuments('auditEntries')).toMatchObject([
      { before: { reminderLeadMinutes: 60 }, after: { reminderLeadMinutes: 30 } },
    ]);
  });
});
