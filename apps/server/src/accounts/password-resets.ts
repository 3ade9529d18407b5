import { PAGE_PATHS } from '@coach/core/api';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../context';
import { runTransaction, type Database, type Queryable } from '../database/connection';
import { passwordResets, signInCodes, users } from '../database/schema';
import { addToNow, NOW } from '../database/time';
import { computeSha256, generateToken } from '../secrets';
import { hashPassword } from './passwords';
import { endAllSessions } from './sessions';
import { findUserByEmail } from './users';

const LINK_LIFETIME = { minutes: 30 };

function matchValidToken(token: string) {
  return and(eq(passwordResets.tokenHash, computeSha256(token)), gt(passwordResets.expiresAt, NOW));
}

/** Replaces any earlier link. Does nothing for an unknown address. */
async function sendPasswordResetLink(
  { database, mailer, config }: Context,
  email: string,
): Promise<void> {
  const user = await findUserByEmail(database, email);
  if (!user) return;

  const token = generateToken();
  const columns = { tokenHash: computeSha256(token), expiresAt: addToNow(LINK_LIFETIME) };
  await database
    .insert(passwordResets)
    .values({ userId: user.id, ...columns })
    .onConflictDoUpdate({ target: passwordResets.userId, set: columns });
  await mailer.sendMail({
    to: email,
    subject: 'Reset your Wine Tasting Exam Coach password',
    text: [
      'Open this link to choose a new password:',
      // Never built from the Host header, which the sender of the request controls.
      `${config.PUBLIC_URL.replace(/\/$/, '')}${PAGE_PATHS.resetPassword}?token=${token}`,
      `It works once, for the next ${LINK_LIFETIME.minutes} minutes.`,
      "If you didn't ask for it, you can ignore this message. Your password stays as it is.",
    ].join('\n\n'),
  });
}

/** The look-up runs in the background too, so that no timing tells whether `email` has an account. */
export async function requestPasswordReset(context: Context, email: string): Promise<void> {
  await context.rateLimits.resetLinksByEmail.consume(email);
  context.backgroundTasks.start('send reset link', () => sendPasswordResetLink(context, email));
}

export async function isResetTokenValid(database: Queryable, token: string): Promise<boolean> {
  return (await database.$count(passwordResets, matchValidToken(token))) > 0;
}

/** Spends `token`, sets the password and ends every session. Returns false for an invalid token. */
export async function resetPassword(
  database: Database,
  token: string,
  password: string,
): Promise<boolean> {
  const passwordHash = await hashPassword(password);
  return runTransaction(database, async (transaction) => {
    const [reset] = await transaction
      .delete(passwordResets)
      .where(matchValidToken(token))
      .returning();
    if (!reset) return false;

    await transaction.update(users).set({ passwordHash }).where(eq(users.id, reset.userId));
    await endAllSessions(transaction, reset.userId);
    await transaction.delete(signInCodes).where(eq(signInCodes.userId, reset.userId));
    return true;
  });
}
