import { EntityTypes, ExpoCalendar, getCalendars, requestCalendarPermissions } from 'expo-calendar';
import { openSettings } from 'expo-linking';

function toNativeEvent({ title, location, notes, start, end, timeZone }) {
  return { title, location, notes, timeZone, startDate: new Date(start), endDate: new Date(end) };
}

// Android writes the ISO text in the locale's digits, such as ٢٠٢٧. Its first digit is always a 2.
function parseNativeInstant(text) {
  const zeroCode = text.charCodeAt(0) - 2;
  return Date.parse(text.replace(/[^ -~]/g, (digit) => digit.charCodeAt(0) - zeroCode));
}

// An event is changed through its native object, not by id: on iOS `id` is the
// `calendarItemIdentifier`, whereas `ExpoCalendarEvent.get` expects the `eventIdentifier`.
function fromNativeEvent(nativeEvent) {
  return {
    calendarId: nativeEvent.calendarId,
    title: nativeEvent.title,
    location: nativeEvent.location ?? '',
    notes: nativeEvent.notes ?? '',
    start: parseNativeInstant(nativeEvent.startDate),
    end: parseNativeInstant(nativeEvent.endDate),
    update: (event) => nativeEvent.update(toNativeEvent(event)),
    delete: () => nativeEvent.delete(),
  };
}

/** Returns the service that reads and writes the phone's calendars. Instants are epoch ms. */
export function createCalendar() {
  return {
    /** Resolves to true when full access is granted. */
    async requestPermission() {
      const { granted } = await requestCalendarPermissions();
      return granted;
    },

    openSettings,

    /** Omits hidden calendars: Android lists no events for them, so a sync would add duplicates. */
    async listWritableCalendars() {
      const calendars = await getCalendars(EntityTypes.EVENT);
      return calendars
        .filter((calendar) => calendar.allowsModifications && calendar.isVisible !== false)
        .map(({ id, title, source }) => ({ id, title, accountName: source?.name ?? '' }));
    },

    async listEvents(calendarId, { from, to }) {
      const calendar = await ExpoCalendar.get(calendarId);
      const nativeEvents = await calendar.listEvents(new Date(from), new Date(to));
      return nativeEvents.map(fromNativeEvent);
    },

    async createEvent(calendarId, event) {
      const calendar = await ExpoCalendar.get(calendarId);
      await calendar.createEvent(toNativeEvent(event));
    },
  };
}
