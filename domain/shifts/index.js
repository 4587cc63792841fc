export * from './moveVerdict.js';
export * from './overlaps.js';
export * from './overrides.js';
export * from './rosterDays.js';
export * from './schemas.js';
export * from './shift.js';
export * from './shiftNotifications.js';
export * from './staffing.js';
