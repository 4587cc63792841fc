/**
 * @typedef {{ id: string, departmentId: string, name: string, memberIds: string[] }} Team
 * @typedef {{ name: string, start: string, end: string, breakMinutes: number }} ShiftType
 * @typedef {({ day: number } & ShiftType) | { day: number, off: true }} PatternEntry
 */

/**
 * @typedef {object} Template
 * @property {string} id
 * @property {string} orgId
 * @property {string} name
 * @property {number} cycleDays
 * @property {PatternEntry[]} pattern One entry for each `day` from 0 to `cycleDays - 1`, in order.
 * @property {number[]} teamOffsets Team `k` starts the cycle `teamOffsets[k]` days after the anchor.
 */

/**
 * @typedef {object} Crew The people who work one of a template's offsets in a run.
 * @property {number} teamIndex Index into `teamOffsets`.
 * @property {?string} teamId Null for individually selected staff.
 * @property {?string} teamName
 * @property {string[]} memberIds
 */

/**
 * @typedef {object} TemplateRun
 * @property {string} id
 * @property {string} templateId
 * @property {Omit<Template, 'id' | 'orgId'>} template The template as it was when the run began.
 * @property {string} departmentId
 * @property {string} fromDate
 * @property {string} toDate Inclusive.
 * @property {string} anchorDate The date on which a team with offset 0 works `pattern[0]`.
 * @property {Crew[]} crews
 * @property {?number} requiredCount Null means each crew's size.
 * @property {string[]} requiredSkills
 * @property {number} plannedShiftCount
 * @property {number} committedShiftCount
 * @property {?string} resumeDate The first date that may lack shifts. Null once the run is complete.
 * @property {string} createdBy
 * @property {number} createdAt
 */

/**
 * @typedef {object} ConflictGroup Every violation of one rule by one person in a set of drafts.
 * @property {string} key
 * @property {string} ruleName
 * @property {'error' | 'warning'} severity
 * @property {string} memberId
 * @property {string} memberName
 * @property {number} shiftCount
 * @property {string} fromDate The `startDate` of the first shift concerned.
 * @property {string} toDate The `startDate` of the last.
 * @property {?number} actualValue The value furthest from `limitValue`.
 * @property {?number} limitValue
 */

export {};
