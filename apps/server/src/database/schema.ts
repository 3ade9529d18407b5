import {
  DEFAULT_EVENING_TIME,
  DEFAULT_MORNING_TIME,
  FLAG_KINDS,
  type GradeTastingResponse,
} from '@coach/core/api';
import { LEVELS } from '@coach/core/grid';
import {
  bigint,
  boolean,
  customType,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
const timestamptz = () => timestamp({ withTimezone: true });

/** Every row that belongs to a student uses this, so deleting the user deletes all of them. */
const referenceUser = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const activationCodes = pgTable('activation_codes', {
  code: text().primaryKey(),
  level: text({ enum: LEVELS }).notNull(),
  schoolLabel: text().notNull(),
  maxUses: integer().notNull(),
  uses: integer().notNull().default(0),
  /** The last day on which the code can be redeemed. */
  expiresAt: date().notNull(),
  revokedAt: timestamptz(),
  createdAt: timestamptz().notNull().defaultNow(),
});

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  displayName: text().notNull(),
  level: text({ enum: LEVELS }).notNull(),
  schoolLabel: text(),
  examDate: date(),
  aiConsent: boolean().notNull().default(false),
  aiConsentAt: timestamptz(),
  morningTime: text().notNull().default(DEFAULT_MORNING_TIME),
  eveningTime: text().notNull().default(DEFAULT_EVENING_TIME),
  birthYear: integer().notNull(),
  isOnboarded: boolean().notNull().default(false),
  createdAt: timestamptz().notNull().defaultNow(),
});

/** One sign-in on one device: the family of all the token pairs rotated from it. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: referenceUser(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index('sessions_user_id_index').on(table.userId)],
);

export const tokenPairs = pgTable(
  'token_pairs',
  {
    refreshTokenHash: text().primaryKey(),
    accessTokenHash: text().notNull().unique('token_pairs_access_token_hash_unique'),
    accessTokenExpiresAt: timestamptz().notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** When the refresh token was first exchanged for its successor. */
    rotatedAt: timestamptz(),
    /** The hash of the idempotency key that came with that exchange. */
    idempotencyKeyHash: text(),
  },
  (table) => [index('token_pairs_session_id_index').on(table.sessionId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  userId: referenceUser().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamptz().notNull(),
});

export const passwordResets = pgTable('password_resets', {
  userId: referenceUser().primaryKey(),
  tokenHash: text().notNull().unique('password_resets_token_hash_unique'),
  expiresAt: timestamptz().notNull(),
});

export const flags = pgTable(
  'flags',
  {
    userId: referenceUser(),
    id: text().notNull(),
    kind: text({ enum: FLAG_KINDS }).notNull(),
    itemId: text(),
    feedback: text(),
    comment: text().notNull(),
    createdAt: timestamptz().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** Holds neither a user id nor the reveal, which is text that a student typed. */
export const answerKeys = pgTable('answer_keys', {
  id: text().primaryKey(),
  /** Null while the holder of the lease is asking the model. */
  answerKey: jsonb().$type<GradeTastingResponse['answerKey']>(),
  leaseExpiresAt: timestamptz(),
  createdAt: timestamptz().notNull().defaultNow(),
});

export const contentPacks = pgTable('content_packs', {
  version: bigint({ mode: 'number' }).primaryKey(),
  sha256: text().notNull(),
  gzippedJson: bytea().notNull(),
  publishedAt: timestamptz().notNull().defaultNow(),
});

/** rate-limiter-flexible requires these column names, in this order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  /** Milliseconds since the Unix epoch. */
  expire: bigint({ mode: 'number' }),
});
