export * from './accepted-ranges';
export * from './alcohol';
export * from './fields';
export * from './labels';
export * from './levels';
export * from './scales';
export * from './values';
