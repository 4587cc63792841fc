import { DAY_MS } from '../time/index.js';

const COMPARED_FIELD_NAMES = ['title', 'location', 'notes', 'start', 'end'];
const REFERENCE_PATTERN = /rotaline:([\w-]+):([\w-]+)/g;
const SEARCH_DAYS_BEFORE = 62;
const SEARCH_DAYS_AFTER = 400;

/** Returns what a calendar shows for `shift`, in an iCal file and on the phone alike. */
export function describeShiftEvent(shift, department, site) {
  return {
    title: `${shift.name} · ${department.name}`,
    location: site.name,
    notes: shift.notes,
    start: shift.start,
    end: shift.end,
  };
}

/**
 * Returns the phone calendar event of `shift`. Its notes end with a reference by which a later sync
 * recognises it, also after a reinstall. The reference includes `memberId` because two members may
 * share one calendar.
 */
export function createCalendarEvent({ shift, department, site, memberId, timeZone }) {
  return {
    ...describeShiftEvent(shift, department, site),
    notes: `${shift.notes}\n\nrotaline:${memberId}:${shift.id}`.trim(),
    timeZone,
  };
}

/** Returns the id of the member's shift that `event` refers to, or null for any other event. */
export function getEventShiftId(event, memberId) {
  const reference = [...event.notes.matchAll(REFERENCE_PATTERN)].pop();
  return reference?.[1] === memberId ? reference[2] : null;
}

/** Returns the interval in which to look for earlier copies of `events`, whose shifts may have moved. */
export function getEventSearchInterval(events, now) {
  return {
    from: Math.min(now, ...events.map((event) => event.start)) - SEARCH_DAYS_BEFORE * DAY_MS,
    to: Math.max(now + SEARCH_DAYS_AFTER * DAY_MS, ...events.map((event) => event.end)),
  };
}

/**
 * Returns the changes that leave each of `events` exactly once, in the calendar `calendarId`. The
 * member's other events are obsolete unless they have ended. Events without the member's reference
 * are in no list.
 * @param {object} input
 * @param {object[]} input.events Results of `createCalendarEvent`.
 * @param {object[]} input.existingEvents The phone's events, each with its `calendarId`.
 * @param {?string} input.calendarId
 * @param {string} input.memberId
 * @param {number} input.now
 */
export function planCalendarSync({ events, existingEvents, calendarId, memberId, now }) {
  const eventsByShiftId = new Map(events.map((event) => [getEventShiftId(event, memberId), event]));
  const missingEvents = new Set(events);
  const plan = { updates: [], duplicateEvents: [], obsoleteEvents: [] };

  for (const existingEvent of existingEvents) {
    const shiftId = getEventShiftId(existingEvent, memberId);
    if (shiftId === null) continue;
    const event = eventsByShiftId.get(shiftId);
    if (!event) {
      if (existingEvent.end > now) plan.obsoleteEvents.push(existingEvent);
    } else if (existingEvent.calendarId === calendarId && missingEvents.has(event)) {
      missingEvents.delete(event);
      const hasChanged = COMPARED_FIELD_NAMES.some((name) => existingEvent[name] !== event[name]);
      if (hasChanged) plan.updates.push({ existingEvent, event });
    } else {
      plan.duplicateEvents.push(existingEvent);
    }
  }
  return { ...plan, missingEvents: [...missingEvents] };
}
