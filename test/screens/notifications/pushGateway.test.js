import '../../../src/i18n';

import { HOUR_MS } from '@rotaline/domain';
import { disableNetwork } from 'firebase/firestore';

import { createStandInServices } from '../../../dev/standIns/createStandInServices';
import { createFakePushGateway } from '../../../dev/standIns/fakePushGateway';
import { syncInBackground } from '../../../src/services/notifications/syncInBackground';
import { closeTestBackend, createTestBackend } from '../../support/clientBackend';
import { countClientReads } from '../../support/clientReads';
import { FROZEN_NOW, serverDependencies } from '../../support/emulators';
import { createTestPlant } from '../../support/plant';
import { waitUntil } from '../../support/waitUntil';

let plant;
let services;

beforeEach(async () => {
  plant = await createTestPlant();
  services = createStandInServices({
    backend: await createTestBackend({ member: plant.worker }),
    clock: serverDependencies.clock,
  });
});

afterEach(() => closeTestBackend(services.backend));

function createMessage(id, fields) {
  return {
    id,
    type: 'shiftsPublished',
    messageParams: { count: 5, fromDate: '2027-03-15', toDate: '2027-03-19' },
    shiftId: null,
    requestId: null,
    createdAt: FROZEN_NOW,
    expiresAt: FROZEN_NOW + HOUR_MS,
    ...fields,
  };
}

function createProductionGateway() {
  return {
    ...services.pushGateway,
    ...serverDependencies.pushGateway,
    setPermissionStatus: (permissionStatus) =>
      Object.assign(services.notifier.state, { permissionStatus }),
  };
}

function sendMessage(gateway, token, message) {
  return gateway.send({ orgId: plant.orgId, memberId: plant.worker.id, token }, message);
}

describe.each([
  ['production', createProductionGateway],
  ['fake', createFakePushGateway],
])('the %s PushGateway', (_name, createGateway) => {
  let gateway;
  let token;

  beforeEach(async () => {
    gateway = createGateway();
    token = await gateway.register(plant.worker.id);
  });

  async function receiveNextMessage() {
    const handler = jest.fn();
    const unsubscribe = gateway.onReceive(handler);
    const [message] = await waitUntil(() => handler.mock.calls[0]);
    unsubscribe();
    return message;
  }

  it('returns the same token when a member registers again', async () => {
    expect(await gateway.register(plant.worker.id)).toBe(token);
  });

  it('delivers a message to the handler', async () => {
    const handler = jest.fn();
    // The arrival of this first message shows that the listener is established.
    await sendMessage(gateway, token, createMessage('initial'));
    const unsubscribe = gateway.onReceive(handler);
    await waitUntil(() => handler.mock.calls[0]);

    await sendMessage(gateway, token, createMessage('live'));

    const [message] = await waitUntil(() => handler.mock.calls[1]);
    unsubscribe();
    expect(message).toEqual(createMessage('live'));
  });

  it('delivers a message that was sent before the handler subscribed', async () => {
    await sendMessage(gateway, token, createMessage('first'));

    expect(await receiveNextMessage()).toEqual(createMessage('first'));
  });

  it('delivers a message once', async () => {
    await sendMessage(gateway, token, createMessage('first'));
    await receiveNextMessage();

    expect(await gateway.fetchMessages()).toEqual([]);
  });

  it('keeps a message for fetchMessages after the handler unsubscribes', async () => {
    await sendMessage(gateway, token, createMessage('first'));
    await receiveNextMessage();

    await sendMessage(gateway, token, createMessage('second'));

    expect(await gateway.fetchMessages()).toEqual([createMessage('second')]);
  });

  it('does not deliver a message for another token', async () => {
    await sendMessage(gateway, 'other-token', createMessage('first'));

    expect(await gateway.fetchMessages()).toEqual([]);
  });

  it('accepts a handler after unregister', async () => {
    await gateway.unregister();

    expect(() => gateway.onReceive(jest.fn())()).not.toThrow();
  });

  it.each(['granted', 'denied'])('reports the permission status %s', async (status) => {
    gateway.setPermissionStatus(status);

    expect(await gateway.permissionStatus()).toBe(status);
  });
});

it('leaves no device token when unregister is called during register', async () => {
  const { pushGateway } = services;

  await Promise.all([pushGateway.register(plant.worker.id), pushGateway.unregister()]);

  expect(await plant.listDocuments('deviceTokens')).toEqual([]);
});

describe('syncInBackground', () => {
  let shift;

  beforeEach(async () => {
    shift = await plant.addShift({ members: [plant.worker] });
    await syncInBackground(services);
  });

  afterEach(() => jest.restoreAllMocks());

  async function sendDeviceMessage(message) {
    const [{ token }] = await plant.listDocuments('deviceTokens');
    await sendMessage(serverDependencies.pushGateway, token, message);
  }

  it('schedules the reminder of a new shift', () => {
    expect(services.notifier.listScheduled()).toMatchObject([{ at: shift.start - HOUR_MS }]);
  });

  it('reads two documents when no message waits', async () => {
    const counter = countClientReads();

    await syncInBackground(services);

    expect(counter.readCount).toBe(2);
  });

  it('applies a lead time that another device changed', async () => {
    await plant.updateDocument('members', plant.worker.id, { reminderLeadMinutes: 120 });

    await syncInBackground(services);

    expect(services.notifier.listScheduled()).toMatchObject([{ at: shift.start - 2 * HOUR_MS }]);
  });

  it.each([
    ['a current', FROZEN_NOW + HOUR_MS],
    ['an expired', FROZEN_NOW],
  ])('cancels the reminder of a cancelled shift after %s message', async (_name, expiresAt) => {
    await plant.updateDocument('shifts', shift.id, { status: 'cancelled' });
    await sendDeviceMessage(createMessage('cancellation', { expiresAt }));

    await syncInBackground(services);

    expect(services.notifier.listScheduled()).toEqual([]);
  });

  it('cancels the reminder of a cancelled shift after 12 hours without a message', async () => {
    await plant.updateDocument('shifts', shift.id, { status: 'cancelled' });

    await syncInBackground({ ...services, clock: { now: () => FROZEN_NOW + 12 * HOUR_MS } });

    expect(services.notifier.listScheduled()).toEqual([]);
  });

  it('clears the reminders of a removed member', async () => {
    await plant.updateDocument('members', plant.worker.id, { status: 'removed' });

    await syncInBackground(services);

    expect(services.notifier.listScheduled()).toEqual([]);
  });

  it('keeps the reminders when there is no connection', async () => {
    await disableNetwork(services.backend.firestore);

    await expect(syncInBackground(services)).rejects.toMatchObject({ code: 'unavailable' });

    expect(services.notifier.listScheduled()).toHaveLength(1);
  });

  it('displays the waiting messages that have not expired', async () => {
    await sendDeviceMessage(createMessage('current'));
    await sendDeviceMessage(createMessage('expired', { expiresAt: FROZEN_NOW }));

    await syncInBackground(services);

    expect(services.notifier.displayedNotifications).toMatchObject([{ id: 'current' }]);
  });
});
