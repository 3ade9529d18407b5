import type { ApiErrorCode, User } from '@coach/core/api';
import type { Level } from '@coach/core/grid';

export const SAMPLE_PASSWORD = 'sample-password';

/** The preference that records the history as generated. Browser tests set it, to start empty. */
export const SAMPLE_PREPARED_KEY = 'isHistoryGenerated';

export const SAMPLE_USER: User = {
  id: 'sample',
  email: 'student@example.com',
  displayName: 'Sample student',
  level: 'L3',
  schoolLabel: 'Sample Wine School',
  examDate: null,
  aiConsent: false,
  aiConsentAt: null,
  morningTime: '08:00',
  eveningTime: '19:00',
  birthYear: 1990,
  isOnboarded: true,
  createdAt: '2027-01-01T00:00:00.000Z',
};

export const LEVELS_BY_CODE: Record<string, Level> = {
  DEVLEVEL2: 'L2',
  DEVLEVEL3: 'L3',
  DEVDIPLOMA: 'DIP',
};

export const ERRORS_BY_CODE: Record<string, ApiErrorCode> = {
  DEVEXPIRED: 'activation_code_expired',
  DEVUSEDUP: 'activation_code_used',
};
