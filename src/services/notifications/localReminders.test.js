import '../../i18n';

import { getReminderId, getShiftMessageParams, MINUTE_MS } from '@rotaline/domain';

import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { createFakeNotifier } from '../../../dev/standIns/fakeNotifier';
import { createTestShift, LATE_TIMES } from '../../../test/support/factories';
import { clearReminders, displayPushMessage, reconcileReminders } from './localReminders';

const shift = createTestShift();
const reminderMessage = {
  id: getReminderId(shift),
  type: 'shiftReminder',
  shiftId: shift.id,
  messageParams: getShiftMessageParams(shift),
};

function createPhone() {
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

let phone;

beforeEach(async () => {
  phone = createPhone();
  await phone.syncShifts([shift]);
});

describe('reconcileReminders', () => {
  it('schedules a reminder that names and opens the shift', () => {
    expect(phone.notifier.listScheduled()).toEqual([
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
    await phone.syncShifts([createTestShift({ id: shift.id, ...LATE_TIMES })]);

    expect(phone.listScheduledTimes()).toEqual([Date.parse('2027-03-10T13:00:00Z')]);
  });

  it('moves the reminder with the lead time', async () => {
    await phone.syncShifts([shift], 15);

    expect(phone.listScheduledTimes()).toEqual([Date.parse('2027-03-10T05:45:00Z')]);
  });

  it('keeps the old time when the new lead time has already passed', async () => {
    await phone.syncShifts([shift], 240);

    expect(phone.listScheduledTimes()).toEqual([Date.parse('2027-03-10T05:00:00Z')]);
  });

  it('cancels the reminder of a shift that the member no longer has', async () => {
    await phone.syncShifts([]);

    expect(phone.listScheduledTimes()).toEqual([]);
  });

  it('does not schedule a displayed reminder again for a shorter lead time', async () => {
    phone.setMinutesBeforeShift(60);
    phone.fireAlarms();

    await phone.syncShifts([shift], 15);

    expect(phone.listScheduledTimes()).toEqual([]);
  });

  it('applies concurrent calls in order', async () => {
    await Promise.all([phone.syncShifts([shift], 15), clearReminders(phone)]);

    expect(phone.listScheduledTimes()).toEqual([]);
  });

  it('schedules reminders when the stored times are damaged', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await phone.storage.setItem('reminderTimes', '{"reminder');

    await phone.syncShifts([shift], 15);

    expect(phone.listScheduledTimes()).toEqual([Date.parse('2027-03-10T05:45:00Z')]);
  });
});

describe('displayPushMessage', () => {
  beforeEach(() => phone.setMinutesBeforeShift(60));

  it('displays a reminder once when the alarm fires first', async () => {
    phone.fireAlarms();

    await phone.receiveReminder();

    expect(phone.notifier.displayedNotifications).toHaveLength(1);
  });

  it('displays a reminder once when the push message arrives first', async () => {
    await phone.receiveReminder();

    expect(phone.notifier.displayedNotifications).toHaveLength(1);
    expect(phone.listScheduledTimes()).toEqual([]);
  });

  it('displays a reminder once when its shift is missing from one sync', async () => {
    phone.fireAlarms();
    await phone.syncShifts([]);

    await phone.receiveReminder();

    expect(phone.notifier.displayedNotifications).toHaveLength(1);
  });

  it('displays a reminder that was too late to schedule', async () => {
    await phone.syncShifts([]);
    await phone.syncShifts([shift]);

    await phone.receiveReminder();

    expect(phone.notifier.displayedNotifications).toHaveLength(1);
  });

  it('ignores a reminder whose shift has moved', async () => {
    await phone.receiveReminder([createTestShift({ id: shift.id, ...LATE_TIMES })]);

    expect(phone.notifier.displayedNotifications).toEqual([]);
  });
});
