import { MIGRATIONS } from '@coach/core/backup';
import { buildDraftTasting } from '@coach/core/tasting/test';

const DOCUMENT_COUNT = 1000;
const FAULT_INDEX = 650;

/** Tastings whose transcripts are their ids, followed by `suffix`. */
export function buildTastings(suffix = '') {
  return Array.from({ length: DOCUMENT_COUNT }, (_, index) => {
    const id = String(index).padStart(4, '0');
    return buildDraftTasting({ id, transcript: id + suffix });
  });
}

/** Adds a format that appends "!" to each transcript, and calls `injectFault` part of the way. */
export function buildMigrations(injectFault = () => undefined) {
  let migratedCount = 0;
  function migrateTasting(tasting) {
    if (migratedCount++ === FAULT_INDEX) injectFault();
    return { ...tasting, transcript: `${tasting.transcript}!` };
  }
  return [...MIGRATIONS, { tastings: migrateTasting }];
}

export function throwStrategyError() {
  throw new Error('strategy failed');
}
