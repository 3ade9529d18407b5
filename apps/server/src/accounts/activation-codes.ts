import { createFieldError } from '@coach/core/api';
import { and, eq, inArray, isNull, lt, sql } from 'drizzle-orm';
import { getEarliestCurrentDate } from '../clock';
import type { Queryable } from '../database/connection';
import { activationCodes } from '../database/schema';
import { generateCode } from '../secrets';

/** Leaves out the look-alikes 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
const CODE_ALPHABET = 'ACDEFGHJKMNPRTWXY34679';
const CODE_LENGTH = 12;

export type ActivationCode = typeof activationCodes.$inferSelect;
export type ActivationCodeTerms = Pick<
  ActivationCode,
  'level' | 'schoolLabel' | 'maxUses' | 'expiresAt'
>;

export function generateActivationCode(): string {
  return generateCode(CODE_ALPHABET, CODE_LENGTH);
}

export function insertActivationCodes(
  database: Queryable,
  codes: string[],
  terms: ActivationCodeTerms,
): Promise<ActivationCode[]> {
  return database
    .insert(activationCodes)
    .values(codes.map((code) => ({ ...terms, code })))
    .returning();
}

export function listActivationCodes(
  database: Queryable,
  schoolLabel?: string,
): Promise<ActivationCode[]> {
  return database
    .select()
    .from(activationCodes)
    .where(schoolLabel === undefined ? undefined : eq(activationCodes.schoolLabel, schoolLabel))
    .orderBy(activationCodes.createdAt, activationCodes.code);
}

/** Returns those of `codes` that exist. Accounts already made with them are unaffected. */
export async function revokeActivationCodes(
  database: Queryable,
  codes: string[],
): Promise<string[]> {
  const rows = await database
    .update(activationCodes)
    .set({ revokedAt: sql`coalesce(${activationCodes.revokedAt}, now())` })
    .where(inArray(activationCodes.code, codes))
    .returning();
  return rows.map((row) => row.code);
}

/** Throws unless `code` exists, is not revoked and has not expired. */
export async function getValidActivationCode(
  database: Queryable,
  code: string,
): Promise<ActivationCode> {
  const [row] = await database
    .select()
    .from(activationCodes)
    .where(and(eq(activationCodes.code, code), isNull(activationCodes.revokedAt)));
  if (!row) throw createFieldError('activation_code_unknown', 'activationCode');
  if (row.expiresAt < getEarliestCurrentDate()) {
    throw createFieldError('activation_code_expired', 'activationCode');
  }
  return row;
}

/** Spends one use or throws. The condition is in the UPDATE, so racing sign-ups cannot overspend. */
export async function spendActivationCode(transaction: Queryable, code: string): Promise<void> {
  const { rowCount } = await transaction
    .update(activationCodes)
    .set({ uses: sql`${activationCodes.uses} + 1` })
    .where(
      and(
        eq(activationCodes.code, code),
        isNull(activationCodes.revokedAt),
        lt(activationCodes.uses, activationCodes.maxUses),
      ),
    );
  if (rowCount === 0) throw createFieldError('activation_code_used', 'activationCode');
}
