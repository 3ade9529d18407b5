import type { Level } from '../grid';
import { assembleReading, type NoteReading } from './assemble';
import { applyContext } from './context';
import { readDescriptors } from './fields/descriptors';
import { readIdentity } from './fields/identity';
import { readNamedValues } from './fields/named-values';
import { readReadiness } from './fields/readiness';
import { readStructure } from './fields/structure';
import { resolveNames } from './names';
import { scanTerms } from './terms/scan';
import { tokeniseText } from './text/tokens';

/** In characters. Screens enforce it; `readNote` itself takes any length, in linear time. */
export const MAX_NOTE_LENGTH = 20_000;

export interface ReadNoteOptions {
  /** A year after this one is not read as a vintage. */
  currentYear?: number;
}

/** Reads a whole spoken or typed tasting note into the grid of `level`. */
export function readNote(text: string, level: Level, options: ReadNoteOptions = {}): NoteReading {
  const terms = applyContext(resolveNames(scanTerms(tokeniseText(text))));
  const calls = [
    ...readStructure(terms),
    ...readNamedValues(terms),
    ...readDescriptors(terms),
    ...readReadiness(terms),
    ...readIdentity(terms, options.currentYear),
  ];
  return assembleReading(calls, level, text);
}
