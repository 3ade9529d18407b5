export * from './collections';
export * from './file-format';
export * from './migrations';
export * from './read-backup';
export * from './write-backup';
