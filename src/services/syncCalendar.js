import { getEventSearchInterval, getEventShiftId, planCalendarSync } from '@rotaline/domain';
import { flatMapAsync } from 'es-toolkit';

/**
 * Makes the member's events in the phone's calendars match `events`. With `shiftId`, the events of
 * other shifts stay as they are. Running it again after a failure completes the work.
 * @param {object} calendar The `calendar` service.
 * @param {{ events: object[], calendarId: ?string, memberId: string, shiftId?: string, now: number }} sync
 */
export async function syncCalendar(calendar, { events, calendarId, memberId, shiftId, now }) {
  const interval = getEventSearchInterval(events, now);
  const calendars = await calendar.listWritableCalendars();
  const allEvents = await flatMapAsync(calendars, ({ id }) => calendar.listEvents(id, interval));
  const existingEvents = allEvents.filter(
    (event) => !shiftId || getEventShiftId(event, memberId) === shiftId,
  );
  const plan = planCalendarSync({ events, existingEvents, calendarId, memberId, now });

  for (const event of plan.missingEvents) await calendar.createEvent(calendarId, event);
  for (const { existingEvent, event } of plan.updates) await existingEvent.update(event);
  for (const event of [...plan.duplicateEvents, ...plan.obsoleteEvents]) await event.delete();

  return {
    addedCount: plan.missingEvents.length,
    updatedCount: plan.updates.length,
    removedCount: plan.obsoleteEvents.length,
  };
}
