import { getViolationKey, selectErrors } from '@rotaline/domain';

import { createDigest } from './digest.js';

function listErrorKeys({ shift, positions }) {
  return positions.flatMap(({ member, violations }) =>
    selectErrors(violations).map((violation) =>
      getViolationKey({
        ...violation,
        shiftId: shift.id,
        memberId: member.id,
        // The length of a long overridden run depends on how many earlier days were loaded.
        ...(violation.ruleName === 'maxConsecutiveDays' && { actualValue: null }),
      }),
    ),
  );
}

/**
 * Returns one digest for each of `checkedDrafts` that has a violation of severity `error`. The
 * preview response and the commit request contain them as `conflictDigests`, so the request size
 * depends on the shift count and not on the member count.
 */
export function listConflictDigests(checkedDrafts) {
  return checkedDrafts
    .map(listErrorKeys)
    .filter((errorKeys) => errorKeys.length > 0)
    .map(createDigest);
}
