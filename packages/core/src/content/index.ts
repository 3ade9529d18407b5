export * from './course';
export * from './pack';
