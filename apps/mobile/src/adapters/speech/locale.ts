export const DEFAULT_LOCALE = 'en-GB';

export function getDeviceLocale(): string {
  return Intl.DateTimeFormat().resolvedOptions().locale;
}

/** The note reader understands English only. */
export function isEnglishLocale(locale: string): boolean {
  return /^en-[A-Z]{2}$/.test(locale);
}
