import { matchLongestName } from '../names/name-index';
import { removeDeniedAromas } from './denied-aromas';
import { findAroma } from './find-aroma';

const LIST_SEPARATOR = /[,;:./\\|&+•()\n]|\s[-–—]\s|(?:^|\s)(?:and|or|with|plus|then)(?=\s|$)/;
const FILLER_WORDS =
  /\b(?:(?:an? )?(?:hint|touch|note|aroma|flavou?r|bit|lot)(?:e?s)?(?: of)?|some)\b/g;

/** Splits a typed list. A known aroma gets its canonical name, and only a denied one is dropped. */
export function parseTypedAromas(text: string): string[] {
  const items = removeDeniedAromas(text)
    .replace(FILLER_WORDS, '')
    .split(LIST_SEPARATOR)
    .map((item) => item.trim())
    .filter(Boolean);
  return items
    .map((item, index) => completeItem(item, items[index + 1]))
    .flatMap(splitAtAromas)
    .map((name) => findAroma(name)?.name ?? name);
}

/** In "red and black cherry", the first item takes its noun from the second. */
function completeItem(item: string, nextItem = ''): string {
  const completedItem = [item, ...nextItem.split(' ').slice(1)].join(' ');
  return !findAroma(item) && findAroma(completedItem) ? completedItem : item;
}

/** Splits an item that names several aromas. Unknown words stay with the aroma after them. */
function splitAtAromas(item: string): string[] {
  const words = item.split(/[\s-]+/);
  const names: string[] = [];
  let startIndex = 0;
  let index = 0;
  while (index < words.length) {
    const match = matchLongestName(words, index, (key) => findAroma(key) !== undefined);
    index = match?.endIndex ?? index + 1;
    if (!match) continue;
    names.push(words.slice(startIndex, index).join(' '));
    startIndex = index;
  }
  return names.length > 1 ? [...names, words.slice(startIndex).join(' ')].filter(Boolean) : [item];
}
