import { sortBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { createTestMember, createTestShift } from '../../test/support/factories.js';
import { WORKING_TIME_RULES, findFirstViolation } from '../rules/rules.js';
import {
  cloneSchedule,
  createSchedule,
  createScheduleEntry,
  insertEntry,
} from '../rules/schedule.js';
import { addDays } from '../time/index.js';
import { buildScheduleGraph, findBestOptions } from './scheduleGraph.js';

const TIMES = ['06:00–14:00', '07:00–19:00', '14:00–22:00', '19:00–07:00', '22:00–06:00'];

function createOption({ dayOffset, times, value }) {
  const [startTime, endTime] = times.split('–');
  const startDate = addDays('2027-03-23', dayOffset);
  return { entry: createScheduleEntry(createTestShift({ startDate, startTime, endTime })), value };
}

function findBestValue(schedule, options) {
  const graph = buildScheduleGraph(WORKING_TIME_RULES, schedule, options, () => false);
  return sumBy(findBestOptions(graph), ({ value }) => value);
}

const optionArbitrary = fc
  .record({
    dayOffset: fc.nat(9),
    times: fc.constantFrom(...TIMES),
    value: fc.integer({ min: -2, max: 9 }),
  })
  .map(createOption);

const optionsArbitrary = fc
  .array(optionArbitrary, { minLength: 1, maxLength: 14, size: 'max' })
  .map((options) => sortBy(options, [({ entry }) => entry.start]));

const constraintsArbitrary = fc.record({
  maxHoursWeek: fc.integer({ min: 16, max: 48 }),
  maxConsecutiveDays: fc.integer({ min: 1, max: 6 }),
});

function findBestValueExhaustively(schedule, [option, ...otherOptions]) {
  if (!option) return 0;
  const skipValue = findBestValueExhaustively(schedule, otherOptions);
  if (findFirstViolation(WORKING_TIME_RULES, schedule, option.entry)) return skipValue;
  const extendedSchedule = cloneSchedule(schedule);
  insertEntry(extendedSchedule, option.entry);
  return Math.max(
    skipValue,
    option.value + findBestValueExhaustively(extendedSchedule, otherOptions),
  );
}

describe('findBestOptions', () => {
  it('reaches the value of an exhaustive search of the legal schedules', () => {
    const property = fc.property(optionsArbitrary, constraintsArbitrary, (options, constraints) => {
      const schedule = createSchedule({ member: createTestMember(), constraints });

      expect(findBestValue(schedule, options)).toBe(findBestValueExhaustively(schedule, options));
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });

  it('counts a day as worked after skipping its second shift', () => {
    const constraints = { minRestHours: 8, maxConsecutiveDays: 1 };
    const schedule = createSchedule({ member: createTestMember(), constraints });
    const options = [
      { dayOffset: 0, times: '06:00–14:00', value: 2 },
      { dayOffset: 0, times: '22:00–06:00', value: 4 },
      { dayOffset: 1, times: '19:00–07:00', value: 8 },
    ].map(createOption);

    expect(findBestValue(schedule, options)).toBe(8);
  });
});
