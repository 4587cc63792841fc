// The entities that several features share. An instant is in epoch milliseconds. A `…Date` is
// `yyyy-MM-dd` and a `…Time` is `HH:mm`, both in the organisation's time zone.

/**
 * @typedef {{ id: string, name: string, timeZone: string, createdAt: number }} Organisation
 * @typedef {{ id: string, orgId: string, name: string, archived: boolean }} Site
 * @typedef {{ id: string, siteId: string, name: string, archived: boolean }} Department
 */

/**
 * @typedef {object} Constraints Stored as `constraints/current`.
 * @property {string} orgId
 * @property {number} maxHoursWeek
 * @property {number} minRestHours
 * @property {number} maxShiftHours
 * @property {number} maxConsecutiveDays
 * @property {number} overtimeAfterHoursWeek
 * @property {number} averagingWeeks
 */

/**
 * @typedef {object} Member
 * @property {string} id
 * @property {string} orgId
 * @property {?string} userId Null until the person has signed in.
 * @property {string} name
 * @property {?string} email Trimmed, in lower case.
 * @property {?string} phone
 * @property {string} jobTitle
 * @property {?string} employeeNumber
 * @property {'manager' | 'supervisor' | 'worker'} appRole
 * @property {string[]} departmentIds
 * @property {string[]} skillTags
 * @property {number} contractHoursWeek
 * @property {'invited' | 'active' | 'removed'} status `invited` until the first sign-in.
 * @property {?number} invitedAt Null while no invitation is outstanding.
 * @property {number} reminderLeadMinutes
 */

/**
 * @typedef {object} Availability
 * @property {string} id
 * @property {string} memberId
 * @property {number} weekday 0 is Monday.
 * @property {string} startTime
 * @property {string} endTime At or before `startTime` means the next day.
 * @property {boolean} available
 */

/**
 * @typedef {object} Shift
 * @property {string} id
 * @property {string} departmentId
 * @property {string} name
 * @property {string} startDate
 * @property {string} startTime
 * @property {string} endTime
 * @property {number} start
 * @property {number} end Exclusive.
 * @property {number} breakMinutes Unpaid.
 * @property {number} requiredCount
 * @property {string[]} requiredSkills
 * @property {string} notes
 * @property {'draft' | 'published' | 'cancelled'} status A cancelled shift keeps its `memberIds`.
 * @property {?string} templateRunId
 * @property {boolean} isOpen
 * @property {boolean} isEdited
 * @property {boolean} [isCancelledByClosure] Also by archiving. A template run may replace such a shift.
 * @property {string[]} memberIds
 * @property {Record<string, string>} memberNames By member id.
 * @property {string[]} overlappingMemberIds
 * @property {number} overrideCount
 * @property {number} revisionNumber
 * @property {number} updatedAt
 */

/**
 * @typedef {object} Assignment
 * @property {string} id `{shiftId}_{memberId}`.
 * @property {string} shiftId
 * @property {string} memberId
 * @property {string} departmentId
 * @property {?string} overrideReason
 * @property {string[]} overriddenRuleNames
 * @property {string} createdBy
 * @property {?number} remindAt Null when no reminder is outstanding.
 * @property {?number} reminderSentAt
 */

/**
 * @typedef {object} DepartmentClosure
 * @property {string} id
 * @property {string} name
 * @property {string[]} departmentIds
 * @property {string} fromDate
 * @property {string} toDate Inclusive.
 */

/**
 * @typedef {object} AuditEntry
 * @property {string} id
 * @property {string} orgId
 * @property {string} actorId
 * @property {string} actorName
 * @property {string} entity
 * @property {string} entityId
 * @property {'create' | 'update' | 'delete' | 'assign' | 'unassign' | 'approve' | 'decline'} action
 * @property {string} eventName Selects the user text `audit.events.<eventName>`.
 * @property {object} messageParams The parameters of that text. `memberId` and `coverMemberId`
 *   identify the people whom it names.
 * @property {?object} before
 * @property {?object} after
 * @property {?string} departmentId Null when the change is organisation-wide.
 * @property {?string} shiftId
 * @property {string[]} shiftIds Every shift that the change touched, `shiftId` included.
 * @property {string[]} memberIds The actor and the people affected.
 * @property {?string} overrideReason
 * @property {{ ruleName: string, actualValue: *, limitValue: * }[]} overriddenViolations
 * @property {number} at
 */

/**
 * @typedef {object} Notification
 * @property {string} id
 * @property {string} memberId
 * @property {string} type Selects the user text `notifications.types.<type>`.
 * @property {object} messageParams The parameters of that text.
 * @property {?string} shiftId
 * @property {?string} requestId
 * @property {boolean} isShortNotice True when it concerns a shift that starts within 48 hours.
 * @property {'pending' | 'sent' | 'failed' | 'noDevice'} deliveryStatus
 * @property {number} createdAt
 * @property {?number} readAt
 */

export {};
