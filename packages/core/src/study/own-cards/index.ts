export { DECK_SIZE_MESSAGE, MAX_DECK_BYTES } from './deck/file-check';
export * from './deck/read-deck';
export * from './own-card';
export * from './question-card';
export * from './search';
