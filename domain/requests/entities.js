/**
 * Leave is an approved request of type `holiday` or `absence`.
 *
 * Going home mid-shift is leave with times (`isAllDay` is false) that covers part of a shift that
 * has started. The member stays in that shift's `memberIds` and the shift is not in
 * `displacedShiftIds`, so the missed time is the overlap of [from, to) with the shift.
 *
 * @typedef {object} Request
 * @property {string} id
 * @property {string} memberId The person whom the request is about.
 * @property {string} memberName
 * @property {'holiday' | 'absence' | 'cover' | 'overtime' | 'offer'} type
 * @property {'pending' | 'approved' | 'declined' | 'cancelled'} status
 * @property {string[]} departmentIds The departments whose supervisors read the request. Leave: the
 *   member's. Cover and offer: those of its shifts. Overtime: exactly one, which the hours belong to.
 * @property {number} from Cover and offer: the shift's `start`. Whole days: local midnight.
 * @property {number} to Exclusive.
 * @property {string} fromDate An overtime claim belongs to this date.
 * @property {string} toDate Inclusive.
 * @property {?string} fromTime Null when `isAllDay`.
 * @property {?string} toTime Null when `isAllDay`.
 * @property {boolean} isAllDay
 * @property {?number} hours Overtime only.
 * @property {string} reason Never copied to a notification, an export or an audit entry.
 * @property {?('sickness' | 'other')} absenceKind Absence only. As confidential as `reason`.
 * @property {number} shiftCount Leave only: the number of published shifts that it affects.
 * @property {string[]} displacedShiftIds The shifts, drafts included, that the leave vacated or
 *   inherited from earlier leave. Restoring a shift removes its id.
 * @property {?string} shiftId Cover and offer.
 * @property {?string} shiftName
 * @property {?string} coverMemberId The colleague whom the requester named; may read the request.
 * @property {?string} coverMemberName That colleague, or the person whom the supervisor picked.
 * @property {?number} coverAcceptedAt Null until the named colleague accepts.
 * @property {?string} swapShiftId The colleague's shift that the requester takes in return.
 * @property {?string} swapShiftName
 * @property {?string} swapShiftDate
 * @property {string} createdBy Differs from `memberId` when a supervisor recorded the leave.
 * @property {number} createdAt
 * @property {?string} decidedBy The member who set the current status; null when `closeCause` is set.
 * @property {?string} decidedByName
 * @property {?number} decidedAt Null only while pending.
 * @property {string} decisionNote
 * @property {?('shiftFilled' | 'shiftCancelled' | 'shiftChanged' | 'memberRemoved')} closeCause Set
 *   when another change, not a decision, declined or cancelled the request.
 */

export {};
