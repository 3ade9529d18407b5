import type { Flight, FlightWithGlasses } from '@coach/core/flights';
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
