import { createTestLeave, createTestMember } from '../../test/support/factories.js';
import { canCancelRequest, findDecisionErrorCode } from './requestPermissions.js';

const worker = createTestMember({ departmentIds: ['assembly', 'packing'] });
const supervisor = createTestMember({ appRole: 'supervisor', departmentIds: ['assembly'] });
const manager = createTestMember({ appRole: 'manager' });
const leave = createTestLeave({ member: worker, fromDate: '2027-03-16' });

describe('findDecisionErrorCode', () => {
  it.each([
    ['a supervisor of one department of the leave', supervisor, {}, null],
    [
      'a supervisor of another department',
      supervisor,
      { departmentIds: ['packing'] },
      'requestForbidden',
    ],
    ['a supervisor of one half of a swap', supervisor, { type: 'cover' }, 'requestForbidden'],
    [
      'a supervisor, when the member has no department',
      supervisor,
      { departmentIds: [] },
      'requestForbidden',
    ],
    ['a manager, when the member has no department', manager, { departmentIds: [] }, null],
    ['the supervisor who made the request', supervisor, { memberId: supervisor.id }, 'ownRequest'],
  ])('returns the expected result for %s', (_description, member, fields, expectedCode) => {
    expect(findDecisionErrorCode(member, { ...leave, ...fields }, { isOnlyManager: false })).toBe(
      expectedCode,
    );
  });
});

describe('canCancelRequest', () => {
  it('lets the requester cancel approved leave before it starts', () => {
    expect(canCancelRequest(worker, leave, leave.from - 1)).toBe(true);
  });

  it.each([
    ['the requester, approved leave that has started', worker, {}, false],
    ['the requester, a pending request', worker, { status: 'pending' }, true],
    ['the requester, a declined request', worker, { status: 'declined' }, false],
    ['a supervisor, approved leave that has started', supervisor, {}, true],
    [
      'a supervisor, their own leave that has started',
      supervisor,
      { memberId: supervisor.id },
      false,
    ],
    ['a supervisor, a pending request', supervisor, { status: 'pending' }, false],
    ['a manager, an approved claim', manager, { type: 'overtime' }, true],
    ['a manager, an approved cover request', manager, { type: 'cover', shiftId: 'shift' }, false],
  ])('returns the expected result for %s', (_description, member, fields, expectedResult) => {
    expect(canCancelRequest(member, { ...leave, ...fields }, leave.from)).toBe(expectedResult);
  });
});
