/** The rules of each input, shared by the app's forms and the server. Students read the messages. */
import { z } from 'zod';
import { MAX_ANSWER_LENGTH, MIN_ANSWER_LENGTH } from '../content';
import { formatCount } from '../text';
import { MIN_BIRTH_YEAR } from './age';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
const MAX_DISPLAY_NAME_LENGTH = 80;
export const SIGN_IN_CODE_LENGTH = 6;

/** Codes are taken in any case, with spaces, hyphens or a keyboard's smart dashes anywhere. */
export function normaliseCode(code: string): string {
  return code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

function normaliseEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** Text that the server stores. PostgreSQL's `text` type cannot hold U+0000. */
export const storedTextSchema = z
  .string()
  .overwrite((text) => text.replaceAll('\0', ''))
  .trim();

export const activationCodeSchema = z
  .string('Enter your activation code.')
  .overwrite(normaliseCode)
  .min(1, { error: 'Enter your activation code.', abort: true })
  .regex(/^[A-Z0-9]{8,16}$/, 'An activation code has 8 to 16 letters and digits.');

export const emailSchema = z
  .string('Enter your e-mail address.')
  .overwrite(normaliseEmail)
  .min(1, { error: 'Enter your e-mail address.', abort: true })
  .max(MAX_EMAIL_LENGTH, { error: 'That e-mail address is too long.', abort: true })
  .regex(z.regexes.email, 'Enter an e-mail address like name@example.com.');

export const displayNameSchema = storedTextSchema
  .min(1, 'Enter your name.')
  .max(MAX_DISPLAY_NAME_LENGTH, `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`);

/** A password that is being chosen. Length is the only rule, and spaces count. */
export const newPasswordSchema = z
  .string('Choose a password.')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

/** A password that is being checked. It has no minimum, so that raising one locks no one out. */
export const currentPasswordSchema = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(MAX_PASSWORD_LENGTH, `A password has at most ${MAX_PASSWORD_LENGTH} characters.`);

export const signInCodeSchema = z
  .string('Enter the code from the e-mail.')
  .overwrite(normaliseCode)
  .regex(
    new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
    `Enter the ${SIGN_IN_CODE_LENGTH} digits from the e-mail.`,
  );

export const birthYearSchema = z
  .int('Choose your year of birth.')
  .min(MIN_BIRTH_YEAR, `Choose a year from ${MIN_BIRTH_YEAR} onwards.`);

export const examDateSchema = z.iso
  .date('Choose a valid date.')
  .refine((date) => date >= '2000', 'Choose a valid date.');

export const writtenAnswerSchema = z
  .string('Write your answer.')
  .trim()
  .min(MIN_ANSWER_LENGTH, `Write at least ${MIN_ANSWER_LENGTH} characters.`)
  .max(MAX_ANSWER_LENGTH, `Keep to ${formatCount(MAX_ANSWER_LENGTH, 'character')}.`);
