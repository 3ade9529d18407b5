export * from './grading';
export * from './user';
