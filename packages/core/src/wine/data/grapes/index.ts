export * from './black';
export type * from './grape-entry';
export * from './vocabulary';
export * from './well-known';
export * from './white';
