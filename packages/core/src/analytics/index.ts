export * from './tasting-summary';
