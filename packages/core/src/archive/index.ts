export * from './deletion';
export * from './order';
export * from './search';
