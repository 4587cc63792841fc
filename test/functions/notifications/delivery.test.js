import { createFakePushGateway } from '../../../dev/standIns/fakePushGateway.js';
import { deliverNotification } from '../../../functions/notifications/deliverNotification.js';
import { serverDependencies } from '../../support/emulators.js';
import { waitForMail } from '../../support/inbox.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';
import { deleteShiftAs } from '../../support/shifts.js';

jest.mock('firebase-functions/logger');

let plant;
let pushGateway;

beforeEach(async () => {
  plant = await createTestPlant();
  pushGateway = createFakePushGateway();
});

function addDevice(token, member = plant.worker) {
  return plant.addDocument('deviceTokens', { id: token, token, memberId: member.id });
}

async function assignToNewShift(shiftFields, member = plant.worker) {
  const shift = await plant.addShift(shiftFields);
  await callAs(plant.supervisor, 'assign', { shiftId: shift.id, memberId: member.id });
  return shift;
}

/** Runs the trigger for the plant's only notification, and returns it as stored afterwards. */
async function runTrigger(replacedDependencies) {
  const [{ id }] = await plant.listDocuments('notifications');
  await deliverNotification(
    { ...serverDependencies, pushGateway, ...replacedDependencies },
    { orgId: plant.orgId, notificationId: id },
  );
  return plant.findDocument('notifications', id);
}

describe('push', () => {
  beforeEach(() => assignToNewShift({ startDate: '2027-03-20' }));

  it("sends the notification to each of its member's devices and no other", async () => {
    await Promise.all([
      addDevice('phone'),
      addDevice('tablet'),
      addDevice('other', plant.supervisor),
    ]);

    await runTrigger();

    expect(pushGateway.sentMessages).toMatchObject([
      { token: 'phone', message: { type: 'shiftAssigned' } },
      { token: 'tablet', message: { type: 'shiftAssigned' } },
    ]);
  });

  it('sends once when the trigger runs twice', async () => {
    await addDevice('phone');

    await runTrigger();
    await runTrigger();

    expect(pushGateway.sentMessages).toHaveLength(1);
  });

  it.each([
    [2, 'sent'],
    [3, 'failed'],
  ])(
    'after %i failed sends, leaves it unread in the feed as %s',
    async (failureCount, deliveryStatus) => {
      await addDevice('phone');
      pushGateway.failNextSends(failureCount);

      expect(await runTrigger()).toMatchObject({ deliveryStatus, readAt: null });
    },
  );

  it('leaves it unread in the feed of a member with no device', async () => {
    expect(await runTrigger()).toMatchObject({ deliveryStatus: 'noDevice', readAt: null });
  });
});

describe('short-notice e-mail', () => {
  it('names a shift that starts in exactly 48 hours', async () => {
    await assignToNewShift({ startDate: '2027-03-11', startTime: '05:32' });

    await runTrigger();

    const mail = await waitForMail(plant.worker.email);
    expect(mail.subject).toBe('You have a new shift: Early, Thursday 11 March, 05:32–14:00');
  });

  it('is not sent for a shift that starts a minute later', async () => {
    await assignToNewShift({ startDate: '2027-03-11', startTime: '05:33' });
    const mailer = { sendMail: jest.fn() };

    await runTrigger({ mailer });

    expect(mailer.sendMail).not.toHaveBeenCalled();
  });

  it('lists the published shifts that remain after a cancellation', async () => {
    const members = [plant.worker];
    const [shift] = await plant.addShifts([
      { members },
      { members, startDate: '2027-03-12' },
      { members, startDate: '2027-03-13', status: 'draft' },
    ]);
    await deleteShiftAs(plant.supervisor, shift);

    await runTrigger();

    const mail = await waitForMail(plant.worker.email);
    expect(mail.text).toContain('are now:\nEarly, Friday 12 March, 06:00–14:00\n\n');
  });

  it('keeps markup in a shift name as text', async () => {
    await assignToNewShift({ name: '<b>Early</b>' });

    await runTrigger();

    const mail = await waitForMail(plant.worker.email);
    expect(mail.html).toContain('&lt;b&gt;Early');
  });

  it('is not sent to a member without an address', async () => {
    await assignToNewShift({}, await plant.addMember({ email: null }));
    const mailer = { sendMail: jest.fn() };

    await runTrigger({ mailer });

    expect(mailer.sendMail).not.toHaveBeenCalled();
  });

  it('does not prevent the push when the SMTP server fails', async () => {
    await Promise.all([addDevice('phone'), assignToNewShift()]);
    const mailer = { sendMail: jest.fn().mockRejectedValue(new Error('ECONNREFUSED')) };

    expect(await runTrigger({ mailer })).toMatchObject({ deliveryStatus: 'sent' });
  });
});
