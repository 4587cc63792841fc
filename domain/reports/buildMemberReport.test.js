import {
  createTestClaim,
  createTestMember,
  createTestShift,
} from '../../test/support/factories.js';
import { createReportInput, list45HourWeekFields } from '../../test/support/reportFactories.js';
import { buildMemberReport } from './buildMemberReport.js';
import { buildReport } from './buildReport.js';

const member = createTestMember({ departmentIds: ['assembly'] });
const input = createReportInput({
  shifts: [...list45HourWeekFields(member), { startDate: '2027-03-15', members: [member] }].map(
    createTestShift,
  ),
  requests: [createTestClaim({ member, date: '2027-03-11' })],
  fromDate: '2027-03-11',
  toDate: '2027-03-21',
});

it('has the totals of the member’s row in buildReport', () => {
  const [row] = buildReport({ ...input, members: [member] }).rows;

  const { totals } = buildMemberReport({ ...input, member });

  expect(totals).toMatchObject({ rosteredHours: 26, overtimeHours: 6.5 });
  expect(row).toMatchObject(totals);
});

it('lists shifts and claims by week in date order', () => {
  const { weeks } = buildMemberReport({ ...input, member });

  expect(weeks).toMatchObject([
    {
      weekStartDate: '2027-03-08',
      lineItems: [
        { date: '2027-03-11', rosteredHours: 9, overtimeHours: 0 },
        { date: '2027-03-11', shift: null, claimedHours: 1.5 },
        { date: '2027-03-12', rosteredHours: 9, overtimeHours: 5 },
      ],
    },
    { weekStartDate: '2027-03-15', lineItems: [{ rosteredHours: 8 }] },
  ]);
});

it('reports the hours outside the selection that count toward a week’s overtime', () => {
  const { weeks } = buildMemberReport({ ...input, member });

  expect(weeks.map((week) => week.unselectedHours)).toEqual([27, 0]);
});

it('omits weeks without hours in the selected departments', () => {
  expect(buildMemberReport({ ...input, member, departmentIds: ['packing'] }).weeks).toEqual([]);
});
