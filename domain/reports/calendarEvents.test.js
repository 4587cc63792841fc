import { createTestShift, LATE_TIMES, TEST_TIME_ZONE } from '../../test/support/factories.js';
import { createCalendarEvent, getEventShiftId, planCalendarSync } from './calendarEvents.js';

const NOW = Date.parse('2027-03-09T05:32:00Z');
const EMPTY_PLAN = { missingEvents: [], updates: [], duplicateEvents: [], obsoleteEvents: [] };

function createEvent({ memberId = 'asha', ...shiftFields } = {}) {
  return createCalendarEvent({
    shift: createTestShift({ id: 'shift-1', ...shiftFields }),
    department: { name: 'Assembly' },
    site: { name: 'Leeds' },
    memberId,
    timeZone: TEST_TIME_ZONE,
  });
}

const createExistingEvent = (fields, calendarId = 'personal') => ({
  ...createEvent(fields),
  calendarId,
});

const planSync = (events, existingEvents) =>
  planCalendarSync({ events, existingEvents, calendarId: 'personal', memberId: 'asha', now: NOW });

describe('planCalendarSync', () => {
  it('creates an event that is missing', () => {
    expect(planSync([createEvent()], [])).toEqual({
      ...EMPTY_PLAN,
      missingEvents: [createEvent()],
    });
  });

  it('is empty when the event is current', () => {
    expect(planSync([createEvent()], [createExistingEvent()])).toEqual(EMPTY_PLAN);
  });

  it('updates the event of a moved shift', () => {
    const event = createEvent(LATE_TIMES);
    const existingEvent = createExistingEvent();

    expect(planSync([event], [existingEvent])).toEqual({
      ...EMPTY_PLAN,
      updates: [{ existingEvent, event }],
    });
  });

  it('removes a future event that has no shift', () => {
    expect(planSync([], [createExistingEvent()]).obsoleteEvents).toEqual([createExistingEvent()]);
  });

  it('keeps an event that has ended', () => {
    expect(planSync([], [createExistingEvent({ startDate: '2027-03-08' })])).toEqual(EMPTY_PLAN);
  });

  it('removes the second copy of an event', () => {
    const plan = planSync([createEvent()], [createExistingEvent(), createExistingEvent()]);

    expect(plan).toEqual({ ...EMPTY_PLAN, duplicateEvents: [createExistingEvent()] });
  });

  it('moves an event from another calendar', () => {
    const existingEvent = createExistingEvent({}, 'family');

    expect(planSync([createEvent()], [existingEvent])).toEqual({
      ...EMPTY_PLAN,
      missingEvents: [createEvent()],
      duplicateEvents: [existingEvent],
    });
  });

  it('ignores an event without a reference, whatever its title and times', () => {
    expect(planSync([], [{ ...createExistingEvent(), notes: '' }])).toEqual(EMPTY_PLAN);
  });

  it('ignores the event of another member in a shared calendar', () => {
    expect(planSync([], [createExistingEvent({ memberId: 'tom' })])).toEqual(EMPTY_PLAN);
  });
});

describe('getEventShiftId', () => {
  it('ignores a reference inside the shift’s own notes', () => {
    expect(getEventShiftId(createEvent({ notes: 'rotaline:asha:other' }), 'asha')).toBe('shift-1');
  });
});
