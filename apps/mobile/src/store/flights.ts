import type { Flight, FlightWithGlasses } from '@coach/core/flights';
import { isEmptyNote } from '@coach/core/tasting';
import { combineLatest, map, of, switchMap, type Observable } from 'rxjs';
import type { Database } from './database';
import { createRepository } from './repository';
import { tastings } from './tastings';

export const flights = createRepository<Flight>('flights', (flight) => ({
  instant: flight.createdAt,
}));

/** The glasses go first: if the second write fails, they are left as ordinary drafts. */
export async function insertFlight(database: Database, { flight, glasses }: FlightWithGlasses) {
  await tastings.insertRecords(database, glasses);
  await flights.insertRecords(database, [flight]);
}

/** Emits null when there is no such flight. */
export function observeFlightWithGlasses(
  database: Database,
  id: string,
): Observable<FlightWithGlasses | null> {
  return flights.observeById(database, id).pipe(
    switchMap((flight) => {
      if (!flight) return of(null);
      const glassQueries = flight.tastingIds.map((tastingId) =>
        tastings.observeById(database, tastingId),
      );
      return combineLatest(glassQueries).pipe(
        map((glasses) => ({ flight, glasses: glasses.filter((glass) => glass !== null) })),
      );
    }),
  );
}

/** The ids of the flight's glasses that have neither a note nor a revealed wine. */
export async function findEmptyGlassIds(database: Database, flightId: string): Promise<string[]> {
  const tastingIds = (await flights.findById(database, flightId))?.tastingIds ?? [];
  const glasses = await Promise.all(tastingIds.map((id) => tastings.findById(database, id)));
  return glasses.flatMap((glass) => (glass && !glass.wine && isEmptyNote(glass) ? glass.id : []));
}
