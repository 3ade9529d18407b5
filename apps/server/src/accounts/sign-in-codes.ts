import { SIGN_IN_CODE_LENGTH } from '@coach/core/api';
import { and, eq, getTableColumns, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { signInCodes, users } from '../database/schema';
import { addToNow, NOW } from '../database/time';
import { computeHmac, generateCode } from '../secrets';
import { findUserByEmail, type UserRow } from './users';

const CODE_LIFETIME = { minutes: 10 };
const MAX_ATTEMPT_COUNT = 5;

function hashCode(secretKey: string, email: string, code: string): string {
  return computeHmac(secretKey, 'sign-in-code', `${email}:${code}`);
}

/** Replaces any earlier code. Does nothing for an unknown address. */
async function sendSignInCode({ database, mailer, config }: Context, email: string): Promise<void> {
  const user = await findUserByEmail(database, email);
  if (!user) return;

  const code = generateCode('0123456789', SIGN_IN_CODE_LENGTH);
  const columns = {
    codeHash: hashCode(config.SECRET_KEY, email, code),
    attemptCount: 0,
    expiresAt: addToNow(CODE_LIFETIME),
  };
  await database
    .insert(signInCodes)
    .values({ userId: user.id, ...columns })
    .onConflictDoUpdate({ target: signInCodes.userId, set: columns });
  await mailer.sendMail({
    to: email,
    subject: 'Your Wine Tasting Exam Coach sign-in code',
    text: [
      `Your sign-in code is ${code}`,
      `It works once, for the next ${CODE_LIFETIME.minutes} minutes.`,
      "If you didn't ask for it, you can ignore this message.",
    ].join('\n\n'),
  });
}

/** The look-up runs in the background too, so that no timing tells whether `email` has an account. */
export async function requestSignInCode(context: Context, email: string): Promise<void> {
  await context.rateLimits.signInCodesByEmail.consume(email);
  context.backgroundTasks.start('send sign-in code', () => sendSignInCode(context, email));
}

/** Counts an attempt; if `code` is right, spends it and returns its user. */
export async function redeemSignInCode(
  { database, config }: Context,
  email: string,
  code: string,
): Promise<UserRow | undefined> {
  // Counting first, in one statement, keeps parallel guesses within the limit.
  const [user] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .from(users)
    .where(
      and(
        eq(users.email, email),
        eq(signInCodes.userId, users.id),
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(signInCodes.expiresAt, NOW),
      ),
    )
    .returning(getTableColumns(users));
  if (!user) return undefined;

  const codeHash = hashCode(config.SECRET_KEY, email, code);
  const { rowCount } = await database
    .delete(signInCodes)
    .where(and(eq(signInCodes.userId, user.id), eq(signInCodes.codeHash, codeHash)));
  return rowCount === 1 ? user : undefined;
}
