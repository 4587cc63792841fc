import { createTestMember, createTestShift, NIGHT_TIMES } from '../../test/support/factories.js';
import {
  canRequestCover,
  isShiftOpenToMember,
  isShiftRunning,
  needsCover,
  spansClockChange,
} from './shiftPredicates.js';

const member = createTestMember();
const { start, end } = createTestShift();

it.each([
  ['before start', start - 1, false],
  ['at start', start, true],
  ['at end', end, false],
])('isShiftRunning %s', (_name, now, expected) => {
  expect(isShiftRunning({ start, end }, now)).toBe(expected);
});

it.each([
  ['a vacancy on a running shift', {}, end - 1, true],
  ['a shift that has ended', {}, end, false],
  ['a full shift', { members: [member] }, end - 1, false],
])('needsCover for %s', (_name, fields, now, expected) => {
  expect(needsCover(createTestShift(fields), now)).toBe(expected);
});

it.each([
  ['an upcoming shift of the member', {}, start - 1, true],
  ['a shift that has started', {}, start, false],
  ['a draft', { status: 'draft' }, start - 1, false],
  ['a shift without the member', { members: [] }, start - 1, false],
])('canRequestCover for %s', (_name, fields, now, expected) => {
  const shift = createTestShift({ members: [member], ...fields });

  expect(canRequestCover(member, shift, now)).toBe(expected);
});

it.each([
  ['a running open shift', {}, end - 1, true],
  ['a shift that has ended', {}, end, false],
  ['a shift that is not open', { isOpen: false }, end - 1, false],
  ['a shift that has the member', { members: [member] }, end - 1, false],
])('isShiftOpenToMember for %s', (_name, fields, now, expected) => {
  const shift = createTestShift({ isOpen: true, requiredCount: 2, ...fields });

  expect(isShiftOpenToMember(member, shift, now)).toBe(expected);
});

it.each([
  ['2027-03-27', true],
  ['2027-10-30', true],
  ['2027-10-29', false],
])('spansClockChange for the night of %s is %s', (startDate, expected) => {
  expect(spansClockChange(createTestShift({ startDate, ...NIGHT_TIMES }))).toBe(expected);
});
