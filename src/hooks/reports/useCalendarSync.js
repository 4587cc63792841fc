import { useMutation } from '@tanstack/react-query';

import { syncCalendar } from '../../services/syncCalendar';
import { useCallFunction } from '../useCallFunction';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

/** Returns a mutation that asks for calendar access and resolves with `{ isGranted, calendars }`. */
export function useCalendarAccess(mutationOptions) {
  const { calendar } = useServices();
  return useMutation({
    async mutationFn() {
      const isGranted = await calendar.requestPermission();
      return { isGranted, calendars: isGranted ? await calendar.listWritableCalendars() : [] };
    },
    ...mutationOptions,
  });
}

/** Returns a mutation that syncs the shift `shiftId`, or all the member's shifts, to `calendarId`. */
export function useCalendarSync(mutationOptions) {
  const { calendar, clock } = useServices();
  const { member } = useSession();
  const callFunction = useCallFunction();
  return useMutation({
    // Mutations with one scope run in series. Two concurrent syncs would both create each event.
    scope: { id: 'calendarSync' },
    async mutationFn({ calendarId, shiftId }) {
      const events = await callFunction('listCalendarEvents', { shiftId });
      return syncCalendar(calendar, {
        events,
        calendarId,
        shiftId,
        memberId: member.id,
        now: clock.now(),
      });
    },
    ...mutationOptions,
  });
}
