import { EntityTypes, ExpoCalendar, getCalendars, requestCalendarPermissions } from 'expo-calendar';
import { openSettings } from 'expo-linking';

function toNativeEvent({ title, location, notes, start, end, timeZone }) {
  return { title, location, notes, timeZone, startDate: new Date(start), endDate: new Date(end) };
}

// An event is changed through its native object, not by id: on iOS `id` is the
// `calendarItemIdentifier`, whereas `ExpoCalendarEvent.get` expects the `eventIdentifier`.
function fromNativeEvent(nativeEvent) {
  return {
    calendarId: nativeEvent.calendarId,
    title: nativeEvent.title,
    location: nativeEvent.location ?? '',
    notes: nativeEvent.notes ?? '',
    start: new Date(nativeEvent.startDate).getTime(),
    end: new Date(nativeEvent.endDate).getTime(),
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
