export function capitaliseText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** For example "1 day" or "1,200 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}

/** For example "lime, petrol and honey". */
export function formatList(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Letters that Unicode decomposition leaves whole. */
const TRANSLITERATIONS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** Lower case without accents, for comparison. It skips ASCII, so it can fold the whole course. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[\u00df-\u1fff]/g, (letter) => TRANSLITERATIONS[letter] ?? removeAccents(letter));
}
