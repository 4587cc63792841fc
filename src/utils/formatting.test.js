import { HOUR_MS, MINUTE_MS } from '@rotaline/domain';

import '../i18n';
import {
  createSearch,
  formatCountdown,
  formatDateRange,
  formatInstant,
  formatList,
  formatRelativeDate,
  getDistinctShortNames,
  getInitials,
} from './index';

const TODAY = '2027-03-09';

it.each([
  ['2027-03-08', '2027-03-08', 'Mon 8 March'],
  ['2027-03-08', '2027-03-14', '8 – 14 March'],
  ['2027-03-29', '2027-04-04', '29 March – 4 April'],
  ['2027-12-27', '2028-01-02', '27 Dec 2027 – 2 Jan 2028'],
  ['2028-03-06', '2028-03-12', '6 – 12 March 2028'],
])('formatDateRange formats %s to %s as "%s"', (fromDate, toDate, expected) => {
  expect(formatDateRange(fromDate, toDate, TODAY)).toBe(expected);
});

it.each([
  ['2027-03-08', 'Yesterday'],
  ['2027-03-09', 'Today'],
  ['2027-03-10', 'Tomorrow'],
  ['2027-03-12', 'Fri 12 March'],
  ['2028-01-03', 'Mon 3 Jan 2028'],
])('formatRelativeDate formats %s as "%s"', (date, expected) => {
  expect(formatRelativeDate(date, TODAY)).toBe(expected);
});

it.each([
  ['Europe/London', '05:12'],
  ['America/Los_Angeles', 'Mon 8 March, 21:12'],
])('formatInstant formats 05:12 UTC in %s as "%s"', (timeZone, expected) => {
  expect(formatInstant(Date.parse('2027-03-09T05:12Z'), timeZone, TODAY)).toBe(expected);
});

it.each([
  [1, '1 min'],
  [28 * MINUTE_MS, '28 min'],
  [HOUR_MS - 1, '1\u00a0h'],
  [185 * MINUTE_MS, '3 h 5 min'],
  [24 * HOUR_MS, '1 day'],
  [47 * HOUR_MS, '2 days'],
])('formatCountdown formats %i ms as "%s"', (durationMs, expected) => {
  expect(formatCountdown(durationMs)).toBe(expected);
});

it.each([
  ['Asha Patel', 'AP'],
  [' ana de  faria ', 'AF'],
  ['Çağrı', 'Ç'],
  ['𠮷田 太郎', '𠮷太'],
])('getInitials abbreviates "%s" to %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it.each([
  [
    ['Asha Patel', 'Tom Reid'],
    ['Asha P', 'Tom R'],
  ],
  [
    ['Tom Ross', 'Tom Reid'],
    ['Tom Ross', 'Tom Reid'],
  ],
  [
    ['Tom Reid', 'Tom Reid'],
    ['Tom Reid (1)', 'Tom Reid (2)'],
  ],
])('getDistinctShortNames maps %j to %j', ([first, second], expected) => {
  expect(Object.values(getDistinctShortNames({ first, second }))).toEqual(expected);
});

it('formatList counts the names beyond maxCount', () => {
  expect(formatList(['Ivan K', 'Zoe H', 'Raj S'], 2)).toBe('Ivan K, Zoe H, +1');
});

it('createSearch matches every word in any order, ignoring case and accents', () => {
  expect(createSearch(['Çağrı Demir', 'Ana Demir'], String)('DEM cag')).toEqual(['Çağrı Demir']);
});
