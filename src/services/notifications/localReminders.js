// A reminder reaches the phone twice: from its own schedule and as a push message. The stored
// record of each reminder's time on this phone lets the second arrival be recognised.

import {
  DAY_MS,
  getReminderId,
  getShiftMessageParams,
  MINUTE_MS,
  REMINDER_TYPE,
} from '@rotaline/domain';
import { difference, Mutex, omitBy } from 'es-toolkit';
import { z } from 'zod';

import { createLocalNotification } from './notificationContent';

const STORAGE_KEY = 'reminderTimes';
const reminderTimesSchema = z.record(z.string(), z.number());

const mutex = new Mutex();

async function readReminderTimes(storage) {
  try {
    return reminderTimesSchema.parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}'));
  } catch (error) {
    console.warn('Ignoring the damaged reminder times', error);
    return {};
  }
}

/** Runs one `update` at a time, and stores the reminder times that it returns. */
async function updateReminders({ storage, notifier, clock }, update) {
  await mutex.acquire();
  try {
    const [timesById, scheduledIds] = await Promise.all([
      readReminderTimes(storage),
      notifier.listScheduledIds(),
    ]);
    const isDisplayed = (id) => timesById[id] <= clock.now() && !scheduledIds.includes(id);
    const newTimesById = await update({ timesById, scheduledIds, isDisplayed });
    await storage.setItem(STORAGE_KEY, JSON.stringify(newTimesById));
  } finally {
    mutex.release();
  }
}

function createReminder(shift, reminderLeadMinutes) {
  const message = {
    id: getReminderId(shift),
    type: REMINDER_TYPE,
    shiftId: shift.id,
    messageParams: getShiftMessageParams(shift),
  };
  return { ...createLocalNotification(message), at: shift.start - reminderLeadMinutes * MINUTE_MS };
}

/**
 * Makes the operating system's schedule match the member's published `shifts`. A reminder that a
 * longer lead time moves into the past keeps its old time, in case the push message cannot arrive.
 */
export function reconcileReminders(services, { shifts, reminderLeadMinutes }) {
  const { notifier, clock } = services;
  return updateReminders(services, async ({ timesById, scheduledIds, isDisplayed }) => {
    const reminders = shifts
      .filter((shift) => shift.start > clock.now())
      .map((shift) => createReminder(shift, reminderLeadMinutes));
    const reminderIds = reminders.map(({ id }) => id);
    const obsoleteIds = difference(scheduledIds, reminderIds);
    for (const id of obsoleteIds) await notifier.cancel(id);

    // The longest lead time is a day, so no push message can follow an older reminder.
    const newTimesById = omitBy(
      timesById,
      (at, id) => obsoleteIds.includes(id) || at < clock.now() - DAY_MS,
    );
    for (const reminder of reminders) {
      if (reminder.at <= clock.now() || isDisplayed(reminder.id)) continue;
      await notifier.schedule(reminder);
      newTimesById[reminder.id] = reminder.at;
    }
    return newTimesById;
  });
}

/** Displays a push message, unless it is a reminder already displayed or for none of `shifts`. */
export async function displayPushMessage(services, message, shifts) {
  const { notifier, clock } = services;
  const notification = createLocalNotification(message);
  if (message.type !== REMINDER_TYPE) {
    await notifier.display(notification);
    return;
  }
  if (!shifts.some((shift) => getReminderId(shift) === message.id)) return;

  await updateReminders(services, async ({ timesById, isDisplayed }) => {
    if (isDisplayed(message.id)) return timesById;
    await notifier.cancel(message.id);
    await notifier.display(notification);
    return { ...timesById, [message.id]: clock.now() };
  });
}

/** Removes every scheduled and displayed notification. */
export function clearReminders(services) {
  return updateReminders(services, async () => {
    await services.notifier.clearAll();
    return {};
  });
}
