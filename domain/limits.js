import { DomainError } from './errors.js';

export const LIMITS = {
  memberCount: 10_000,
  siteCount: 200,
  departmentCount: 200,
  shiftMemberCount: 500,
  rangeDayCount: 366,
  importRowCount: 5_000,
  importByteCount: 2 * 1024 * 1024,
  nameLength: 100,
  noteLength: 2_000,
  skillTagCount: 50,
};

/** Firestore's limit on the values of one `in` or `array-contains-any` filter. */
export const MAX_DISJUNCTION_COUNT = 30;

/** Above this many members, one unfiltered query costs less than a query per 30 members. */
export const MAX_FILTERED_MEMBER_COUNT = 10 * MAX_DISJUNCTION_COUNT;

/**
 * Throws `limitExceeded` when `count` is above the limit.
 * @param {keyof LIMITS} limitName
 * @param {number} count
 */
export function assertWithinLimit(limitName, count) {
  const limit = LIMITS[limitName];
  if (count > limit) {
    throw new DomainError(
      'limitExceeded',
      `${limitName} must be at most ${limit}, received ${count}`,
      { limitName, limit },
    );
  }
}
