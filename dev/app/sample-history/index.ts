export * from './generate-history';
export * from './store-history';
