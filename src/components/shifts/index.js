export * from './CancelShiftsDialog';
export * from './describeViolation';
export * from './ShiftRow';
export * from './ShiftStaffingPill';
export * from './useAssignmentMoves';
export * from './useOverridePrompt';
export * from './VacantShiftRow';
export * from './ViolationCard';
