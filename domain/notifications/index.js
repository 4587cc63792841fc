export * from './pushMessages.js';
export * from './reminders.js';
