/** Removes differences of case, accents, spacing and final punctuation. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/[.?! ]+$/, '');
}
