export * from './formatDates';
export * from './formatNames';
export * from './formatNumbers';
export * from './search';
