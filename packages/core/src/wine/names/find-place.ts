import { type Mention, readMentions, splitSegments } from './place-mentions';
import { isCountry, isWithinPlace, type Place } from './places';

/** Finds the country that `text` names ("US", "España", "Wine of Chile"). A region is no country. */
export function findCountry(text: string): Place | undefined {
  const [firstSegment = ''] = splitSegments(text);
  const mentions = readMentions(firstSegment);
  return mentions.length === 1 ? mentions[0]?.find(isCountry) : undefined;
}

/**
 * Finds the place that `text` names, as a label, a shop or a student spells it. Nested names give
 * the most specific, and unrelated names give the first. A known `country` restricts the result to
 * that country; without one, a homonym gives the place that is listed first.
 */
export function findPlace(text: string, country?: string): Place | undefined {
  const requiredCountry = country ? findCountry(country)?.name : undefined;
  const segments = splitSegments(text);
  const contextCountry =
    requiredCountry ??
    resolveMentions(segments.flatMap((segment) => readMentions(segment)))?.country;
  const mentions = segments.flatMap((segment) => readMentions(segment, contextCountry));
  return resolveMentions(mentions, requiredCountry);
}

/** Of the meanings of the first mention, takes the one that agrees with the most later mentions. */
function resolveMentions(mentions: readonly Mention[], countryName?: string): Place | undefined {
  const [firstMention = [], ...laterMentions] = mentions;
  const candidates = firstMention.map((place) => narrowPlace(place, laterMentions));
  const maxMentionCount = Math.max(...candidates.map(({ mentionCount }) => mentionCount));
  return candidates
    .filter(({ mentionCount }) => mentionCount === maxMentionCount)
    .find(({ place }) => countryName === undefined || place.country === countryName)?.place;
}

/** Consumes `mentions` while each lies inside the current place or contains it. */
function narrowPlace(
  initialPlace: Place,
  mentions: readonly Mention[],
): { place: Place; mentionCount: number } {
  let place = initialPlace;
  let mentionCount = 0;
  for (const mention of mentions) {
    const innerPlace = mention.find((candidate) => isWithinPlace(candidate, place));
    if (!innerPlace && !mention.some((candidate) => isWithinPlace(place, candidate))) break;
    place = innerPlace ?? place;
    mentionCount++;
  }
  return { place, mentionCount };
}
