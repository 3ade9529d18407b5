const MARKUP_PATTERN =
  /<\/?(?:a|b|i|u|p|br|div|span|em|strong|font|img|[ou]l|li|su[bp])(?:\s+[\w-]+=[^<>]*)?\s*\/?>|&#?\w+;/i;
const MEDIA_PATTERN = /<(?:img|audio|video)\b|\[sound:/i;
const SOUND_PATTERN = /\[sound:[^[\]]*\]/g;
const MAX_CODE_POINT = 0x10ffff;

// prettier-ignore
const CHARACTERS_BY_ENTITY = new Map(Object.entries({
  amp: '&', lt: '<', gt: '>', quot: '"', apos: "'", nbsp: ' ', ndash: '–', mdash: '—', hellip: '…',
  lsquo: '‘', rsquo: '’', ldquo: '“', rdquo: '”', laquo: '«', raquo: '»', bull: '•', middot: '·',
  deg: '°', plusmn: '±', times: '×', le: '≤', ge: '≥', rarr: '→', frac12: '½', euro: '€', pound: '£',
  szlig: 'ß', oelig: 'œ', OElig: 'Œ', aelig: 'æ', oslash: 'ø',
}));

/** An accented letter's entity is the letter followed by one of these names, as in `&eacute;`. */
const COMBINING_MARKS_BY_NAME = new Map([
  ['grave', '\u0300'],
  ['acute', '\u0301'],
  ['circ', '\u0302'],
  ['tilde', '\u0303'],
  ['uml', '\u0308'],
  ['ring', '\u030A'],
  ['caron', '\u030C'],
  ['cedil', '\u0327'],
]);

function decodeEntity(entity: string, name: string): string {
  if (name.startsWith('#')) {
    const codePoint = Number(name.replace('#', '0'));
    return codePoint > 0 && codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : entity;
  }
  const mark = COMBINING_MARKS_BY_NAME.get(name.slice(1));
  if (mark) return (name.charAt(0) + mark).normalize('NFC');
  return CHARACTERS_BY_ENTITY.get(name) ?? entity;
}

export function hasMedia(cell: string): boolean {
  return MEDIA_PATTERN.test(cell);
}

/** Old Anki exports do not declare their HTML, so `isHtml` defaults to whether `cell` has markup. */
export function convertToPlainText(cell: string, isHtml = MARKUP_PATTERN.test(cell)): string {
  const text = cell.replace(SOUND_PATTERN, '');
  if (!isHtml) return text.trim();
  return text
    .replace(/<(style|script)\b[\s\S]*?(?:<\/\1>|$)|<!--[\s\S]*?(?:-->|$)/gi, '')
    .replace(/(?:<\/?(?:div|p|li|[ou]l|tr|hr|h\d)\b[^<>]*>\s*)+|<br\b[^<>]*>\n?/gi, '\n')
    .replace(/<\/t[dh]>/gi, ' ')
    .replace(/<\/?[a-z][^<>]*>/gi, '')
    .replace(/&(#?\w+);/g, decodeEntity)
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
