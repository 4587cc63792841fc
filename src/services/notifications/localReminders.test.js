import { getReminderId, getShiftMessageParams, MINUTE_MS } from '@rotaline/domain';

import '../../i18n';
import { createFakeNotifier } from '../../../dev/standIns/fakeNotifier';
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { createTestShift, LATE_TIMES } from '../../../test/support/factories';
import { clearReminders, displayPushMessage, reconcileReminders } from './localReminders';

const shift = createTestShift();
const reminderMessage = {
  id: getReminderId(shift),
  type: 'shiftReminder',
  shiftId: shift.id,
  messageParams: getShiftMessageParams(shift),
};

function createDevice() {
  let now = shift.start - 180 * MINUTE_MS;
  const services = {
    storage: createMemoryStorage(),
    notifier: createFakeNotifier(),
    clock: { now: () => now },
  };
  return {
    ...services,
    setMinutesBeforeShift(minutes) {
      now = shift.start - minutes * MINUTE_MS;
    },
    fireAlarms: () => services.notifier.fireDueNotifications(now),
    syncShifts: (shifts, reminderLeadMinutes = 60) =>
      reconcileReminders(services, { shifts, reminderLeadMinutes }),
    receiveReminder: (shifts = [shift]) => displayPushMessage(services, reminderMessage, shifts),
    listScheduledTimes: () => services.notifier.listScheduled().map(({ at }) => at),
  };
}

let device;

beforeEach(async () => {
  device = createDevice();
  await device.syncShifts([shift]);
});

describe('reconcileReminders', () => {
  it('schedules a reminder that names and opens the shift', () => {
    expect(device.notifier.listScheduled()).toEqual([
      {
        id: getReminderId(shift),
        channelId: 'reminders',
        at: Date.parse('2027-03-10T05:00:00Z'),
        title: 'Your shift starts at 06:00',
        body: 'Early, Wed 10 March, 06:00–14:00',
        target: { name: 'ShiftDetail', params: { shiftId: shift.id } },
      },
    ]);
  });

  it('moves the reminder with its shift', async () => {
    await device.syncShifts([createTestShift({ id: shift.id, ...LATE_TIMES })]);

    expect(device.listScheduledTimes()).toEqual([Date.parse('2027-03-10T13:00:00Z')]);
  });

  it('moves the reminder with the lead time', async () => {
    await device.syncShifts([shift], 15);

    expect(device.listScheduledTimes()).toEqual([Date.parse('2027-03-10T05:45:00Z')]);
  });

  it('keeps the old time when the new lead time has already passed', async () => {
    await device.syncShifts([shift], 240);

    expect(device.listScheduledTimes()).toEqual([Date.parse('2027-03-10T05:00:00Z')]);
  });

  it('cancels the reminder of a shift that the member no longer has', async () => {
    await device.syncShifts([]);

    expect(device.listScheduledTimes()).toEqual([]);
  });

  it('does not schedule a displayed reminder again for a shorter lead time', async () => {
    device.setMinutesBeforeShift(60);
    device.fireAlarms();

    await device.syncShifts([shift], 15);

    expect(device.listScheduledTimes()).toEqual([]);
  });

  it('applies concurrent calls in order', async () => {
    await Promise.all([device.syncShifts([shift], 15), clearReminders(device)]);

    expect(device.listScheduledTimes()).toEqual([]);
  });

  it('schedules reminders when the stored times are damaged', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await device.storage.setItem('reminderTimes', '{"reminder');

    await device.syncShifts([shift], 15);

    expect(device.listScheduledTimes()).toEqual([Date.parse('2027-03-10T05:45:00Z')]);
  });
});

describe('displayPushMessage', () => {
  beforeEach(() => device.setMinutesBeforeShift(60));

  it('displays a reminder once when the alarm fires first', async () => {
    device.fireAlarms();

    await device.receiveReminder();

    expect(device.notifier.displayedNotifications).toHaveLength(1);
  });

  it('displays a reminder once when the push message arrives first', async () => {
    await device.receiveReminder();

    expect(device.notifier.displayedNotifications).toHaveLength(1);
    expect(device.listScheduledTimes()).toEqual([]);
  });

  it('displays a reminder once when its shift is missing from one sync', async () => {
    device.fireAlarms();
    await device.syncShifts([]);

    await device.receiveReminder();

    expect(device.notifier.displayedNotifications).toHaveLength(1);
  });

  it('displays a reminder that was too late to schedule', async () => {
    await device.syncShifts([]);
    await device.syncShifts([shift]);

    await device.receiveReminder();

    expect(device.notifier.displayedNotifications).toHaveLength(1);
  });

  it('ignores a reminder whose shift has moved', async () => {
    await device.receiveReminder([createTestShift({ id: shift.id, ...LATE_TIMES })]);

    expect(device.notifier.displayedNotifications).toEqual([]);
  });
});
