export * from './invites.js';
export * from './members.js';
