export * from './buildMemberReport.js';
export * from './buildReport.js';
export * from './calendarEvents.js';
export * from './csv.js';
export * from './reportCsv.js';
export * from './schemas.js';
export * from './todaySummary.js';
