export * from './attempt';
export * from './attempt-summary';
export * from './daily';
export * from './own-cards';
export * from './quiz';
export * from './theory';
export * from './topic-scores';
