import { decodeHTMLStrict } from 'entities';

const MARKUP_PATTERN =
  /<\/?(?:a|b|i|u|p|br|div|span|em|strong|font|img|[ou]l|li|su[bp])(?:\s+[\w-]+=[^<>]*)?\s*\/?>|&#?\w+;/i;
const MEDIA_PATTERN = /<(?:img|audio|video)\b|\[sound:/i;
const SOUND_PATTERN = /\[sound:[^[\]]*\]/g;

export function hasMedia(cell: string): boolean {
  return MEDIA_PATTERN.test(cell);
}

/** Old Anki exports do not declare their HTML, so `isHtml` defaults to whether `cell` has markup. */
export function convertToPlainText(cell: string, isHtml = MARKUP_PATTERN.test(cell)): string {
  const text = cell.replace(SOUND_PATTERN, '');
  if (!isHtml) return text.trim();
  const untaggedText = text
    .replace(/<(style|script)\b[\s\S]*?(?:<\/\1>|$)|<!--[\s\S]*?(?:-->|$)/gi, '')
    .replace(/(?:<\/?(?:div|p|li|[ou]l|tr|hr|h\d)\b[^<>]*>\s*)+|<br\b[^<>]*>\n?/gi, '\n')
    .replace(/<\/t[dh]>/gi, ' ')
    .replace(/<\/?[a-z][^<>]*>/gi, '');
  return decodeHTMLStrict(untaggedText)
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
