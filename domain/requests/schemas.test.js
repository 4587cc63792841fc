import { submitRequestSchema } from './schemas.js';

const holiday = {
  requestId: 'request',
  type: 'holiday',
  fromDate: '2027-03-16',
  toDate: '2027-03-16',
};
const claim = {
  requestId: 'request',
  type: 'overtime',
  date: '2027-03-08',
  hours: 1.5,
  departmentId: 'assembly',
};
const cover = { requestId: 'request', type: 'cover', shiftId: 'shift' };

describe('submitRequestSchema', () => {
  it.each([holiday, claim, cover])('accepts a minimal $type request', (input) => {
    expect(submitRequestSchema.parse(input)).toMatchObject({ ...input, reason: '' });
  });

  it('drops a status that the client sends', () => {
    expect(submitRequestSchema.parse({ ...holiday, status: 'approved' })).not.toHaveProperty(
      'status',
    );
  });

  it.each([
    ['reversed dates', { ...holiday, toDate: '2027-03-15' }, 'toDate'],
    ['more than 366 days', { ...holiday, toDate: '2028-03-16' }, 'toDate'],
    ['a missing start time', { ...holiday, isAllDay: false, toTime: '12:00' }, 'fromTime'],
    ['equal times', { ...holiday, isAllDay: false, fromTime: '12:00', toTime: '12:00' }, 'toTime'],
    ['a reason of 2,001 characters', { ...holiday, reason: 'x'.repeat(2001) }, 'reason'],
    ['a claim of 0 hours', { ...claim, hours: 0 }, 'hours'],
    ['a claim of 25 hours', { ...claim, hours: 25 }, 'hours'],
    ['a swap with nobody named', { ...cover, swapShiftId: 'other' }, 'coverMemberId'],
  ])('rejects %s and names the field', (_description, input, fieldName) => {
    expect(submitRequestSchema.safeParse(input).error.issues).toMatchObject([
      { path: [fieldName] },
    ]);
  });
});
