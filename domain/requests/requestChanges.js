import { addShiftMember, assertNotOnShift, removeShiftMember } from '../shifts/index.js';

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
