export * from './chapter-read';
export * from './draft';
export * from './draw-quiz';
export * from './progress';
export * from './search';
export * from './sections';
export * from './snippet';
export * from './written';
export { parseSearchTerms } from './search-terms';
