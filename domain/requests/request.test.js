import { createTestMember, createTestShift, TEST_TIME_ZONE } from '../../test/support/factories.js';
import { createRequestPeriod } from './leave.js';
import {
  createRequest,
  findDuplicateRequest,
  getRequestMessageParams,
  getRequestShiftFields,
} from './request.js';

const member = createTestMember({ departmentIds: ['assembly'] });

function createDatedRequest(fields) {
  const input = {
    type: 'holiday',
    fromDate: '2027-03-16',
    toDate: '2027-03-18',
    isAllDay: true,
    ...fields,
  };
  return createRequest(member, { ...input, ...createRequestPeriod(input, TEST_TIME_ZONE) });
}

describe('findDuplicateRequest', () => {
  const holiday = createDatedRequest();
  const [shift, otherShift] = [createTestShift(), createTestShift()];
  const offer = createRequest(member, { type: 'offer', ...getRequestShiftFields(shift) });

  it.each(['pending', 'approved'])('finds an overlapping %s holiday', (status) => {
    const other = createDatedRequest({ status, fromDate: '2027-03-18', toDate: '2027-03-19' });

    expect(findDuplicateRequest(holiday, [other])).toBe(other);
  });

  it.each([
    ['a declined holiday', { status: 'declined' }],
    ['an adjacent holiday', { fromDate: '2027-03-19', toDate: '2027-03-19' }],
    ['an absence on the same days', { type: 'absence' }],
    ['overlapping leave with times', { isAllDay: false, fromTime: '00:00', toTime: '06:00' }],
  ])('ignores %s', (_description, fields) => {
    expect(findDuplicateRequest(holiday, [createDatedRequest(fields)])).toBeUndefined();
  });

  it('finds a pending swap that already asks for the shift in return', () => {
    const swap = createRequest(member, {
      type: 'cover',
      ...getRequestShiftFields(otherShift, shift),
    });

    expect(findDuplicateRequest(offer, [swap])).toBe(swap);
  });

  it('ignores an approved request for the same shift', () => {
    expect(findDuplicateRequest(offer, [{ ...offer, status: 'approved' }])).toBeUndefined();
  });

  it('finds the claim with the same date, department and hours', () => {
    const claim = createDatedRequest({ type: 'overtime', hours: 2 });

    expect(findDuplicateRequest(claim, [{ ...claim, hours: 1 }, claim])).toBe(claim);
  });
});

describe('getRequestShiftFields', () => {
  it('lists both departments of a swap', () => {
    const fields = getRequestShiftFields(
      createTestShift(),
      createTestShift({ departmentId: 'packing' }),
    );

    expect(fields.departmentIds).toEqual(['assembly', 'packing']);
  });
});

describe('getRequestMessageParams', () => {
  it('omits the reason, the kind of absence and the note', () => {
    const absence = createDatedRequest({
      type: 'absence',
      absenceKind: 'sickness',
      reason: 'Migraine',
      decisionNote: 'Rest well',
    });

    expect(JSON.stringify(getRequestMessageParams(absence))).not.toMatch(
      /sickness|Migraine|Rest well/,
    );
  });
});
