import { createFlight, EXAM_FLIGHT_FORMATS } from '..';
import { NOW } from '../../tasting/test';

/** The flight's id is "id-0", and those of its glasses are "id-1", "id-2" and so on. */
export function buildFlight({ level = 'L3', now = NOW, ...options } = {}) {
  let idCount = 0;
  return createFlight(
    { ...EXAM_FLIGHT_FORMATS[level], isBlankPage: false, ...options },
    { id: 'sample', level },
    now,
    () => `id-${idCount++}`,
  );
}
