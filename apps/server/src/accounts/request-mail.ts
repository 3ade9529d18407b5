import type { Context } from '../context';

/**
 * Runs `sendMail` in the background, look-up included, so that neither the reply nor its timing
 * tells whether `email` has an account.
 */
export async function requestMail(
  context: Context,
  email: string,
  sendMail: (context: Context, email: string) => Promise<void>,
): Promise<void> {
  await context.rateLimits.mailByEmail.consume(email);
  context.backgroundTasks.start('send mail', () => sendMail(context, email));
}
