export * from './autoFillShifts.js';
export * from './buildAutoFillPreview.js';
export * from './findLegalAdditions.js';
export * from './schemas.js';
