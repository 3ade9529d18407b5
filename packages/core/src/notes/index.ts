export type { NoteReading, NoteSpan } from './assemble';
export * from './read-note';
