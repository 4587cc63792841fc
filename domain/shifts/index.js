export * from './overlaps.js';
export * from './overrides.js';
export * from './schemas.js';
export * from './shift.js';
export * from './shiftNotifications.js';
export * from './staffing.js';
