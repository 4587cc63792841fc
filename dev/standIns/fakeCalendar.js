const DEFAULT_CALENDARS = [
  { id: 'personal', title: 'Personal', accountName: 'On this phone' },
  { id: 'family', title: 'Family', accountName: 'family@example.com' },
];

/** Returns an in-memory `calendar` service. `getEvents` returns the events of every calendar. */
export function createFakeCalendar({ isGranted = true, calendars = DEFAULT_CALENDARS } = {}) {
  const eventsById = new Map();
  let createdCount = 0;

  function getEvent(eventId) {
    if (!eventsById.has(eventId)) throw new Error(`eventId ${eventId} does not exist`);
    return eventsById.get(eventId);
  }

  return {
    getEvents: () => [...eventsById.values()],
    requestPermission: async () => isGranted,
    listWritableCalendars: async () => calendars,

    async listEvents({ calendarIds, from, to }) {
      return [...eventsById.values()].filter(
        (event) => calendarIds.includes(event.calendarId) && event.start < to && event.end > from,
      );
    },

    async createEvent(calendarId, event) {
      createdCount += 1;
      const id = `event-${createdCount}`;
      eventsById.set(id, { ...event, id, calendarId });
    },

    async updateEvent(eventId, event) {
      eventsById.set(eventId, { ...getEvent(eventId), ...event });
    },

    async deleteEvent(eventId) {
      eventsById.delete(getEvent(eventId).id);
    },
  };
}
