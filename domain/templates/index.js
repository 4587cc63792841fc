export * from './conflictGroups.js';
export * from './draftPlan.js';
export * from './expandTemplate.js';
export * from './pattern.js';
export * from './patternCoverage.js';
export {
  findPassingAveragingWeeks,
  findPatternViolations,
  getPatternStatistics,
} from './patternStatistics.js';
export * from './presets.js';
export * from './runSettings.js';
export * from './schemas.js';
export * from './teams.js';
