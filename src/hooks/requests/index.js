export * from './requestLists';
export * from './shiftLists';
export * from './useLeave';
export * from './useOpenShifts';
export * from './useRequestHistory';
export * from './useRequestPreview';
