export * from './chapter-read';
