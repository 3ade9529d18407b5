import { expect, test } from 'vitest';
import type { z } from 'zod';
import {
  activationCodeSchema,
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
  signInCodeSchema,
  writtenAnswerSchema,
} from './inputs';

function getMessages(schema: z.ZodType, value: string) {
  return schema.safeParse(value).error?.issues.map((issue) => issue.message) ?? [];
}

test.each([' abcd-2345 ', 'ABCD 2345', 'abcd–2345'])('takes the activation code "%s"', (code) => {
  expect(activationCodeSchema.parse(code)).toBe('ABCD2345');
});

test.each(['ABCD234', 'A'.repeat(17), 'ABCD_2345'])('refuses the activation code "%s"', (code) => {
  expect(getMessages(activationCodeSchema, code)).toEqual([
    'An activation code has 8 to 16 letters and digits.',
  ]);
});

test('takes an address in any case, with spaces around it', () => {
  expect(emailSchema.parse(" O'Student+wine@Example.COM ")).toBe("o'student+wine@example.com");
});

test('gives one message for a blank address', () => {
  expect(getMessages(emailSchema, ' ')).toEqual(['Enter your e-mail address.']);
});

test.each(['student', 'a@example.com, b@example.com', 'a@example.com\nBcc: b@example.com'])(
  'refuses the address %j',
  (email) => {
    expect(emailSchema.safeParse(email).success).toBe(false);
  },
);

test('keeps the spaces of a password', () => {
  expect(newPasswordSchema.parse(' two words ')).toBe(' two words ');
});

test('names the minimum length of a password', () => {
  expect(getMessages(newPasswordSchema, '1234567')).toEqual(['Use at least 8 characters.']);
});

test('takes a sign-in code with a space, and keeps its leading zero', () => {
  expect(signInCodeSchema.parse('012 345')).toBe('012345');
});

test('removes null characters from a name', () => {
  expect(displayNameSchema.parse('Stu\0dent')).toBe('Student');
});

test.each([
  [19, false],
  [1500, true],
])('an answer of %i characters between spaces is valid: %s', (length, expected) => {
  expect(writtenAnswerSchema.safeParse(` ${'a'.repeat(length)} `).success).toBe(expected);
});
