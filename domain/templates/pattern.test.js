import {
  createPresetRotation,
  listShiftTypes,
  replaceShiftType,
  resizePattern,
  resizeTeamOffsets,
  setPatternDay,
} from '../index.js';

const { pattern } = createPresetRotation('twoDaysTwoNights', String);
const [dayType, nightType] = listShiftTypes(pattern);

function formatPattern(entries) {
  return entries.map((entry) => (entry.off ? '-' : entry.name[0])).join('');
}

it('setPatternDay changes one day', () => {
  expect(formatPattern(setPatternDay(pattern, 5, nightType))).toBe('ddnn-n--');
});

it('replaceShiftType changes every day of one shift type', () => {
  expect(formatPattern(replaceShiftType(pattern, dayType, null))).toBe('--nn----');
});

it.each([
  [3, 'ddn'],
  [10, 'ddnn------'],
])('resizePattern to %d days gives %s', (cycleDays, expectedPattern) => {
  expect(formatPattern(resizePattern(pattern, cycleDays))).toBe(expectedPattern);
});

it('resizeTeamOffsets keeps evenly spaced offsets evenly spaced', () => {
  expect(resizeTeamOffsets({ cycleDays: 8, teamOffsets: [0, 4] }, 12)).toEqual([0, 6]);
});

it('resizeTeamOffsets clamps other offsets to the cycle', () => {
  expect(resizeTeamOffsets({ cycleDays: 8, teamOffsets: [1, 7] }, 6)).toEqual([1, 5]);
});
