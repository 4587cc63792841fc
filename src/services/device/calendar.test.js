import { ExpoCalendar } from 'expo-calendar';

import { createCalendar } from './calendar';

jest.mock('expo-calendar', () => ({ ExpoCalendar: { get: jest.fn() } }));

it.each(['2027-03-10T06:00:00.000Z', '٢٠٢٧-٠٣-١٠T٠٦:٠٠:٠٠.٠٠٠Z', '২০২৭-০৩-১০T০৬:০০:০০.০০০Z'])(
  'parses the event time %s',
  async (text) => {
    const nativeEvents = [{ startDate: text, endDate: text }];
    ExpoCalendar.get.mockResolvedValue({ listEvents: async () => nativeEvents });

    const [event] = await createCalendar().listEvents('work', { from: 0, to: 1 });

    expect(event.start).toBe(Date.UTC(2027, 2, 10, 6));
  },
);
