export * from './own-card';
