export * from './absenceCandidates.js';
export * from './coverRanking.js';
export * from './leave.js';
export * from './request.js';
export * from './requestChanges.js';
export * from './requestPermissions.js';
export * from './schemas.js';
export * from './workload.js';
