import { normaliseName, type WineReveal } from '../wine';

export function containsWords(text: string, words: string): boolean {
  return ` ${normaliseName(text)} `.includes(` ${normaliseName(words)} `);
}

/** For example "Rioja Reserva 2018". */
export function formatWineTitle(wine: WineReveal): string {
  const origin = wine.region || wine.country;
  const nameRepeatsOrigin = containsWords(wine.name ?? '', origin);
  return [!nameRepeatsOrigin && origin, wine.name, wine.vintage].filter(Boolean).join(' ');
}

/** For example "Tempranillo, Garnacha · Spain". */
export function formatWineDetails(wine: WineReveal): string {
  return [wine.grapes.join(', '), wine.producer, wine.region && wine.country]
    .filter(Boolean)
    .join(' · ');
}
