export * from './describeViolation';
export * from './ShiftRow';
export * from './useAssignmentMoves';
export * from './useOverridePrompt';
export * from './ViolationCard';
