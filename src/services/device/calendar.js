import {
  EntityTypes,
  ExpoCalendar,
  ExpoCalendarEvent,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
} from 'expo-calendar';

function toNativeEvent({ title, location, notes, start, end, timeZone }) {
  return { title, location, notes, timeZone, startDate: new Date(start), endDate: new Date(end) };
}

function fromNativeEvent(event) {
  return {
    id: event.id,
    calendarId: event.calendarId,
    title: event.title,
    location: event.location ?? '',
    notes: event.notes ?? '',
    start: new Date(event.startDate).getTime(),
    end: new Date(event.endDate).getTime(),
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

    /** Omits hidden calendars: Android lists no events for them, so a sync would add duplicates. */
    async listWritableCalendars() {
      const calendars = await getCalendars(EntityTypes.EVENT);
      return calendars
        .filter((calendar) => calendar.allowsModifications && calendar.isVisible !== false)
        .map(({ id, title, source }) => ({ id, title, accountName: source?.name ?? '' }));
    },

    async listEvents({ calendarIds, from, to }) {
      const events = await listEvents(calendarIds, new Date(from), new Date(to));
      return events.map(fromNativeEvent);
    },

    async createEvent(calendarId, event) {
      const calendar = await ExpoCalendar.get(calendarId);
      await calendar.createEvent(toNativeEvent(event));
    },

    async updateEvent(eventId, event) {
      const nativeEvent = await ExpoCalendarEvent.get(eventId);
      await nativeEvent.update(toNativeEvent(event));
    },

    async deleteEvent(eventId) {
      const nativeEvent = await ExpoCalendarEvent.get(eventId);
      await nativeEvent.delete();
    },
  };
}
