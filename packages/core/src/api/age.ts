export const MIN_AGE = 18;
export const MIN_BIRTH_YEAR = 1900;

export interface AgeDeclaration {
  birthYear: number;
  /** Whether this year's birthday has passed. Read only in the year of the 18th birthday. */
  hasHadBirthday?: boolean;
}

export type AgeCheck = 'allowed' | 'under-age' | 'ask-birthday';

export function checkAge(
  { birthYear, hasHadBirthday }: AgeDeclaration,
  currentYear: number,
): AgeCheck {
  const ageAtYearEnd = currentYear - birthYear;
  if (ageAtYearEnd !== MIN_AGE) return ageAtYearEnd > MIN_AGE ? 'allowed' : 'under-age';
  if (hasHadBirthday === undefined) return 'ask-birthday';
  return hasHadBirthday ? 'allowed' : 'under-age';
}
