import {
  createPresetRotation,
  resizePattern,
  setPatternDay,
  templateRunSchema,
  templateSchema,
  weekCopySchema,
} from '../index.js';

function getFirstIssue(schema, input) {
  const [issue] = schema.safeParse(input).error.issues;
  return `${issue.path.join('.')}: ${issue.params?.code ?? issue.code}`;
}

describe('templateSchema', () => {
  const template = { id: 't', name: 'Days', ...createPresetRotation('fourOnFourOffDays', String) };
  const changeFirstDay = (fields) => ({
    pattern: setPatternDay(template.pattern, 0, { ...template.pattern[0], ...fields }),
  });

  it.each([
    ['name: too_small', { name: ' ' }],
    ['cycleDays: too_big', { cycleDays: 57 }],
    ['pattern: patternIncomplete', { cycleDays: 9 }],
    ['pattern: patternEmpty', { pattern: resizePattern([], 8) }],
    ['pattern.0.end: equalTimes', changeFirstDay({ end: '06:00' })],
    ['pattern.0.breakMinutes: breakTooLong', changeFirstDay({ breakMinutes: 720 })],
    ['teamOffsets: offsetOutsideCycle', { teamOffsets: [0, 8] }],
  ])('reports %s', (expectedIssue, fields) => {
    expect(getFirstIssue(templateSchema, { ...template, ...fields })).toBe(expectedIssue);
  });
});

describe('templateRunSchema', () => {
  const crew = { teamIndex: 0, teamId: 'a' };
  const range = { fromDate: '2027-04-01', toDate: '2028-03-31' };
  const run = { templateId: 't', departmentId: 'd', crews: [crew], ...range };

  it('accepts a range of 366 days', () => {
    expect(templateRunSchema.safeParse(run).success).toBe(true);
  });

  it.each([
    ['toDate: rangeTooLong', { toDate: '2028-04-01' }],
    ['crews: crewRequired', { crews: [] }],
    ['crews.0: crewRequired', { crews: [{ teamIndex: 0 }] }],
    ['crews: crewRepeated', { crews: [crew, { ...crew, teamIndex: 1 }] }],
  ])('reports %s', (expectedIssue, fields) => {
    expect(getFirstIssue(templateRunSchema, { ...run, ...fields })).toBe(expectedIssue);
  });
});

it('weekCopySchema rejects a target date in the source week', () => {
  const dates = { weekStartDate: '2027-03-08', targetWeekStartDate: '2027-03-10' };
  const input = { ...dates, departmentIds: ['d'], includesPeople: true };
  expect(getFirstIssue(weekCopySchema, input)).toBe('targetWeekStartDate: sameWeek');
});
