import { z } from 'zod';
import { addMinutes, countMinutesBetween, isPastDeadline, type Moment } from '../calendar';
import { levelSchema, type Level } from '../grid';
import { createRecordDates, datedRecordSchema } from '../record';
import { createTasting, type Tasting } from '../tasting';

export const MAX_GLASS_COUNT = 6;

export const flightSchema = datedRecordSchema.extend({
  level: levelSchema,
  /** One for each glass, in order. An id stays here after its tasting is deleted. */
  tastingIds: z.array(z.string()).min(1).max(MAX_GLASS_COUNT),
  isBlankPage: z.boolean(),
  /** Absent from an untimed flight. */
  deadline: z.iso.datetime().optional(),
  /** When the notes were handed in; never after `deadline`. */
  endedAt: z.iso.datetime().optional(),
});
export type Flight = z.infer<typeof flightSchema>;

export interface FlightFormat {
  glassCount: number;
  /** For the whole flight. Undefined for an untimed one. */
  durationMinutes?: number;
}

/** Level 2 has no tasting paper. */
export const EXAM_FLIGHT_FORMATS: Partial<Record<Level, Required<FlightFormat>>> = {
  L3: { glassCount: 2, durationMinutes: 30 },
  DIP: { glassCount: 3, durationMinutes: 45 },
};

export interface FlightWithGlasses {
  flight: Flight;
  /** The flight's tastings that still exist, in order. */
  glasses: Tasting[];
}

/** The clock starts at `now`. */
export function createFlight(
  { glassCount, durationMinutes, isBlankPage }: FlightFormat & { isBlankPage: boolean },
  user: { id: string; level: Level },
  now: Moment,
  createId: () => string,
): FlightWithGlasses {
  if (!Number.isInteger(glassCount) || glassCount < 1 || glassCount > MAX_GLASS_COUNT) {
    throw new RangeError(`glassCount must be from 1 to ${MAX_GLASS_COUNT}, not ${glassCount}`);
  }
  const id = createId();
  const glasses = Array.from({ length: glassCount }, (_, index) => ({
    ...createTasting(createId(), user, now),
    glass: { flightId: id, number: index + 1 },
    // The Level 3 paper does not ask what the wine is.
    skipsIdentification: user.level === 'L3',
  }));
  const flight: Flight = {
    id,
    userId: user.id,
    ...createRecordDates(now),
    level: user.level,
    tastingIds: glasses.map((glass) => glass.id),
    isBlankPage,
  };
  if (durationMinutes !== undefined) flight.deadline = addMinutes(now.instant, durationMinutes);
  return { flight, glasses };
}

/** Calls can be made only while the flight runs, and wines revealed only afterwards. */
export function isFlightRunning(flight: Flight, now: Moment): boolean {
  return flight.endedAt === undefined && !isPastDeadline(flight, now);
}

export type GlassAction = 'edit' | 'reveal';

/**
 * Whether `flight` forbids `action` on one of its tastings outside the flight's own screen. Once
 * revealed, a glass is edited like any tasting, which keeps its blind calls.
 */
export function isGlassLocked(
  flight: Flight,
  glass: Tasting,
  action: GlassAction,
  now: Moment,
): boolean {
  if (glass.wine) return false;
  return action === 'edit' || isFlightRunning(flight, now);
}

export function endFlight(flight: Flight, now: Moment): Flight {
  if (flight.endedAt !== undefined) return flight;
  const endedAt = isPastDeadline(flight, now) ? flight.deadline : now.instant;
  return { ...flight, endedAt, updatedAt: now.instant };
}

/** Rounded up; undefined until the flight has ended. */
export function getMinutesTaken({
  createdAt,
  endedAt,
}: Pick<Flight, 'createdAt' | 'endedAt'>): number | undefined {
  if (endedAt === undefined) return undefined;
  return Math.max(1, Math.ceil(countMinutesBetween(createdAt, endedAt)));
}

/** The glass at which a flight resumes: the first one, until another is edited. */
export function getLastEditedGlass(glasses: Tasting[]): Tasting | undefined {
  return glasses.find((glass) => glasses.every(({ updatedAt }) => updatedAt <= glass.updatedAt));
}

/** For example "Wine 2". A glass keeps its number when an earlier one is deleted. */
export function formatGlassName({ glass }: Pick<Tasting, 'glass'>): string {
  return glass ? `Wine ${glass.number}` : 'Wine';
}
