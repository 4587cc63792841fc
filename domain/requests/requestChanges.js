import { DomainError } from '../errors.js';
import { addShiftMember, removeShiftMember } from '../shifts/index.js';

/** Throws `alreadyAssigned` when `member` is on `shift`. */
export function assertNotOnShift(shift, member) {
  if (shift.memberIds.includes(member.id)) {
    throw new DomainError(
      'alreadyAssigned',
      `memberId ${member.id} is already on shiftId ${shift.id}`,
      { memberName: member.name },
    );
  }
}

/** Returns the change that takes the member off `shift`, and opens it unless it has ended. */
export function buildVacancyChange(shift, memberId, now) {
  return {
    before: shift,
    after: { ...removeShiftMember(shift, memberId), isOpen: shift.end > now },
  };
}

/** Returns the change that puts `member` on `shift`, in place of `replacedMemberId` when given. */
export function buildAssignmentChange(shift, member, replacedMemberId) {
  assertNotOnShift(shift, member);
  const after = addShiftMember(removeShiftMember(shift, replacedMemberId), member);
  return { before: shift, after: { ...after, isEdited: true } };
}
