export * from './age';
export * from './auth';
export * from './errors';
export * from './flags';
export * from './grading';
export * from './inputs';
export * from './routes';
export * from './user';
