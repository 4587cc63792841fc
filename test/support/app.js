export * from './interactions';
export * from './renderApp';
export * from './screenQueries';
