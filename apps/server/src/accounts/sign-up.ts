import {
  checkAge,
  createFieldError,
  type SessionResponse,
  type SignUpRequest,
} from '@coach/core/api';
import { getLatestCurrentYear } from '../clock';
import { runTransaction, type Database } from '../database/connection';
import { users } from '../database/schema';
import { getValidActivationCode, spendActivationCode } from './activation-codes';
import { hashPassword } from './passwords';
import { insertSession } from './sessions';

export async function signUp(database: Database, request: SignUpRequest): Promise<SessionResponse> {
  if (checkAge(request, getLatestCurrentYear()) !== 'allowed') {
    throw createFieldError('under_age', 'birthYear');
  }
  const { activationCode, email, displayName, birthYear } = request;
  const { level, schoolLabel } = await getValidActivationCode(database, activationCode);
  const passwordHash = await hashPassword(request.password);

  return runTransaction(database, async (transaction) => {
    // The address comes before the code's uses, so that a student who repeats a sign-up whose
    // reply was lost is told to sign in, not to ask for a new code.
    const [user] = await transaction
      .insert(users)
      .values({ email, passwordHash, displayName, birthYear, level, schoolLabel })
      .onConflictDoNothing({ target: users.email })
      .returning();
    if (!user) throw createFieldError('email_taken', 'email');
    await spendActivationCode(transaction, activationCode);
    return insertSession(transaction, user);
  });
}
