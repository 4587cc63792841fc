export * from './autoFillShifts.js';
export * from './schemas.js';
