import { DomainError } from '../errors.js';
import { selectErrors } from '../rules/index.js';

/** Identifies a violation with its amount, so that an override of 50 h does not cover 58 h. */
export function getViolationKey({ shiftId, memberId, ruleName, conflictingShift, actualValue }) {
  return [shiftId, memberId, ruleName, conflictingShift?.id, actualValue].join('|');
}

/**
 * Throws `rulesViolated` unless `override` names every violation whose severity is `error`.
 * @param {object[]} violations Each with its `shiftId` and `memberId`.
 * @param {{ reason: string, violationKeys: string[] }} [override]
 */
export function assertViolationsOverridden(violations, override) {
  const overriddenKeys = new Set(override?.violationKeys);
  const blockingViolation = selectErrors(violations).find(
    (violation) => !overriddenKeys.has(getViolationKey(violation)),
  );
  if (blockingViolation) {
    const { memberId, shiftId, ruleName } = blockingViolation;
    throw new DomainError(
      'rulesViolated',
      `memberId ${memberId} on shiftId ${shiftId} violates ${ruleName} without an override`,
      { violations },
    );
  }
}
