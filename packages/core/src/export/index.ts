export * from './result-text';
export * from './tastings-csv';
