import { groupBy, pick, sortBy, sumBy } from 'es-toolkit';

import {
  DEFAULT_CONSTRAINTS,
  HOUR_MS,
  TEMPLATE_PRESET_IDS,
  addDays,
  createPresetRotation,
  expandTemplate,
  findViolations,
  getPaidHours,
  getPatternCoverage,
  getPatternStatistics,
  getWeeklyHours,
  templateSchema,
} from '../index.js';
import rotations from './rotations.fixture.json';

const timeZone = 'Europe/London';
const MONDAY = '2027-04-05';
// A multiple of every cycle in the fixture, between the two clock changes of 2027.
const WEEK_COUNT = 24;
const FIGURE_NAMES = ['averageWeeklyHours', 'maxWeeklyHours', 'minRestHours', 'maxConsecutiveDays'];

function createRotation({ cycleDays, pattern, shiftTypes, teamOffsets }) {
  const entries = [...pattern].map((code, day) =>
    code === '-' ? { day, off: true } : { day, name: code, breakMinutes: 0, ...shiftTypes[code] },
  );
  return { cycleDays, pattern: entries, teamOffsets };
}

function getConsecutiveDays(shift, assignedShifts) {
  const constraints = { ...DEFAULT_CONSTRAINTS, maxConsecutiveDays: 0 };
  const violations = findViolations({ shift, member: {}, assignedShifts, constraints });
  return violations.find(({ ruleName }) => ruleName === 'maxConsecutiveDays').actualValue;
}

function measureShifts(shifts) {
  const restMs = shifts.slice(1).map(({ start }, index) => start - shifts[index].end);
  return {
    averageWeeklyHours: sumBy(shifts, getPaidHours) / WEEK_COUNT,
    maxWeeklyHours: Math.max(...shifts.map(({ startDate }) => getWeeklyHours(shifts, startDate))),
    minRestHours: Math.min(...restMs) / HOUR_MS,
    maxConsecutiveDays: Math.max(...shifts.map((shift) => getConsecutiveDays(shift, shifts))),
  };
}

describe.each(rotations)('$name', (rotation) => {
  const template = createRotation(rotation);
  const expectedFigures = pick(rotation, FIGURE_NAMES);

  it('expands to shifts with the expected figures for every team', () => {
    const toDate = addDays(MONDAY, WEEK_COUNT * 7 - 1);
    const range = { anchorDate: MONDAY, fromDate: MONDAY, toDate };
    const shifts = expandTemplate({ template, ...range, timeZone });
    const shiftsByTeam = Object.values(groupBy(shifts, ({ teamIndex }) => teamIndex));
    expect(shiftsByTeam.map(measureShifts)).toEqual(
      rotation.teamOffsets.map(() => expectedFigures),
    );
  });

  it('has the expected pattern statistics', () => {
    expect(getPatternStatistics(template)).toMatchObject(expectedFigures);
  });

  it('has the expected coverage', () => {
    expect(getPatternCoverage(template).covers24x7).toBe(rotation.covers24x7);
  });

  it('is a preset', () => {
    const getShiftCode = (kind) => kind[0].toUpperCase();
    const presets = TEMPLATE_PRESET_IDS.map((id) => createPresetRotation(id, getShiftCode));
    expect(presets).toContainEqual(template);
  });
});

describe.each(rotations.filter(({ covers24x7 }) => covers24x7))('24/7 $name', (rotation) => {
  it('has no gap or overlap across both clock changes', () => {
    const range = { anchorDate: MONDAY, fromDate: '2027-01-01', toDate: '2027-12-31' };
    const template = createRotation(rotation);
    const shifts = sortBy(expandTemplate({ template, ...range, timeZone }), ['start']);
    const starts = shifts.slice(1).map(({ start }) => start);
    expect(starts.length).toBeGreaterThan(700);
    expect(starts).toEqual(shifts.slice(0, -1).map(({ end }) => end));
  });
});

it.each(TEMPLATE_PRESET_IDS)('preset %s is a valid template', (id) => {
  const template = { id, name: id, ...createPresetRotation(id, String) };
  expect(templateSchema.parse(template)).toStrictEqual(template);
});
