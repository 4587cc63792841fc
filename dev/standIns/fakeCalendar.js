const DEFAULT_CALENDARS = [
  { id: 'personal', title: 'Personal', accountName: 'On this phone' },
  { id: 'family', title: 'Family', accountName: 'family@example.com' },
];

/** Returns an in-memory `calendar` service. `getEvents` returns the events of every calendar. */
export function createFakeCalendar({ isGranted = true, calendars = DEFAULT_CALENDARS } = {}) {
  const events = new Set();
  let hasPermission = isGranted;

  return {
    getEvents: () => [...events],
    requestPermission: async () => hasPermission,
    listWritableCalendars: async () => calendars,

    /** Simulates a user who grants the permission in the system settings. */
    async openSettings() {
      hasPermission = true;
    },

    async listEvents(calendarId, { from, to }) {
      return [...events]
        .filter((event) => event.calendarId === calendarId && event.start < to && event.end > from)
        .map((event) => ({
          ...event,
          update: async (changes) => Object.assign(event, changes),
          delete: async () => events.delete(event),
        }));
    },

    async createEvent(calendarId, event) {
      events.add({ ...event, calendarId });
    },
  };
}
