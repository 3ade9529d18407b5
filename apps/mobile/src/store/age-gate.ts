import type { AgeDeclaration } from '@coach/core/api';
import type { KeyValueStore } from '../services/storage';

const DECLARATION_KEY = 'ageDeclaration';
const RETURNING_KEY = 'hasSignedInBefore';

export function readAgeDeclaration(preferences: KeyValueStore): AgeDeclaration | null {
  return JSON.parse(preferences.getItem(DECLARATION_KEY) ?? 'null') as AgeDeclaration | null;
}

export function writeAgeDeclaration(
  preferences: KeyValueStore,
  declaration: AgeDeclaration | null,
): void {
  if (declaration) preferences.setItem(DECLARATION_KEY, JSON.stringify(declaration));
  else preferences.removeItem(DECLARATION_KEY);
}

export function hasSignedInBefore(preferences: KeyValueStore): boolean {
  return preferences.getItem(RETURNING_KEY) !== null;
}

/** Drops the birth year, so that the next person to sign up on this phone states their own. */
export function recordSignIn(preferences: KeyValueStore): void {
  writeAgeDeclaration(preferences, null);
  preferences.setItem(RETURNING_KEY, 'true');
}
