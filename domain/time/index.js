export * from './dates.js';
export * from './intervals.js';
export * from './timeZones.js';
export * from './wallClock.js';
