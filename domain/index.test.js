import { buildReport, createShiftInterval, expandTemplate, findViolations } from './index.js';

const timeZone = 'Europe/London';
const range = { fromDate: '2027-03-08', toDate: '2027-03-14' };
const member = { id: 'asha', departmentIds: ['assembly'], contractHoursWeek: 40 };

function createInterval(startDate, startTime, endTime) {
  return createShiftInterval({ startDate, startTime, endTime, timeZone });
}

describe('entities without their optional fields', () => {
  it('are accepted by findViolations', () => {
    const violations = findViolations({
      shift: createInterval('2027-03-10', '06:00', '14:00'),
      member,
      assignedShifts: [createInterval('2027-03-09', '14:00', '22:00')],
      constraints: { minRestHours: 11 },
    });

    expect(violations).toMatchObject([{ ruleName: 'minRestHours', actualValue: 8 }]);
  });

  it('are accepted by expandTemplate', () => {
    const pattern = [
      { day: 0, start: '06:00', end: '18:00' },
      { day: 1, off: true },
    ];
    const template = { cycleDays: 2, pattern, teamOffsets: [0] };

    const shifts = expandTemplate({ template, anchorDate: '2027-03-09', ...range, timeZone });

    expect(shifts.map(({ startDate }) => startDate)).toEqual([
      '2027-03-09',
      '2027-03-11',
      '2027-03-13',
    ]);
  });

  it('are accepted by buildReport', () => {
    const shift = {
      id: 'day',
      departmentId: 'assembly',
      status: 'published',
      requiredCount: 1,
      memberIds: [member.id],
      ...createInterval('2027-03-10', '06:00', '16:00'),
    };

    const report = buildReport({
      shifts: [shift],
      members: [member],
      requests: [],
      constraints: { overtimeAfterHoursWeek: 8 },
      departmentIds: ['assembly'],
      ...range,
      timeZone,
    });

    expect(report).toMatchObject({
      rows: [{ memberId: member.id, rosteredHours: 10, overtimeHours: 2 }],
      utilisationPercent: 25,
      overrideCount: 0,
    });
  });
});
