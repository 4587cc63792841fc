import {
  constraintsSchema,
  createClosureSchema,
  DEFAULT_CONSTRAINTS,
  emailSchema,
} from '@rotaline/domain';
import { z } from 'zod';

import './index';

const CLOSURE = {
  closureId: 'easter',
  name: 'Easter',
  departmentIds: ['packing'],
  fromDate: '2027-03-26',
  toDate: '2027-03-29',
};

function getFirstMessage(schema, input) {
  return schema.safeParse(input).error.issues[0].message;
}

it.each([
  [{ name: ' ' }, 'Name is required.'],
  [{ name: 'a'.repeat(101) }, 'Name can have at most 100 characters.'],
  [{ departmentIds: [] }, 'Departments: choose at least 1.'],
  [{ fromDate: null }, 'First day is required.'],
  [{ fromDate: '2027-02-30' }, 'First day must be a real date.'],
  [{ toDate: '2029-01-01' }, 'The dates can cover at most 366 days.'],
  [{ closureId: '/' }, 'This field isn’t valid.'],
])('describes the closure input %j', (fields, expected) => {
  expect(getFirstMessage(createClosureSchema, { ...CLOSURE, ...fields })).toBe(expected);
});

it.each([
  [NaN, 'Averaging period must be a number.'],
  [1.5, 'Averaging period must be a whole number.'],
  [0, 'Averaging period must be at least 1.'],
  [27, 'Averaging period must be at most 26.'],
])('describes an averagingWeeks of %p', (averagingWeeks, expected) => {
  expect(getFirstMessage(constraintsSchema, { ...DEFAULT_CONSTRAINTS, averagingWeeks })).toBe(
    expected,
  );
});

it('gives an example for a malformed email', () => {
  expect(getFirstMessage(z.object({ email: emailSchema }), { email: 'asha' })).toBe(
    'E-mail address must look like name@example.com.',
  );
});
