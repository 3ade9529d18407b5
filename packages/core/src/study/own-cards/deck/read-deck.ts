import { formatCount } from '../../../text';
import { getCardKey, MAX_CARD_SIDE_LENGTH, type CardText } from '../own-card';
import { expandCloze } from './cloze';
import { parseHeader } from './columns';
import { findFileError } from './file-check';
import { convertToPlainText, hasMedia } from './html';
import { isFilled, type Row } from './rows';
import { readTable, type Table } from './table';

export const MAX_DECK_CARD_COUNT = 10_000;
const CARD_COUNT_MESSAGE = `This is over the limit of ${formatCount(MAX_DECK_CARD_COUNT, 'card')}. Split the deck into smaller files.`;
const TOPIC_HEADER_MESSAGE = 'It seems to name the columns. If it is a card, add it by hand.';
const MAX_EXCERPT_LENGTH = 60;

/** UTF-8 that was once decoded as Windows-1252, as in "RhÃ´ne". */
const MOJIBAKE_PATTERN = /[ÂÃ][\u00A0-\u00BF]|â€/;

export interface DeckProblem {
  /** `file`: nothing was read. `unusable`, `duplicate`: a row was skipped. `partial`: its card lacks something. */
  kind: 'file' | 'unusable' | 'duplicate' | 'partial';
  /** The line on which the row begins, counted from 1. */
  line: number;
  message: string;
  /** The start of the row. */
  excerpt?: string;
}

export interface DeckReading {
  cards: CardText[];
  problems: DeckProblem[];
}

function createProblem(kind: DeckProblem['kind'], row: Row, message: string): DeckProblem {
  const text = (row.cells.filter(isFilled).join(' · ') || row.source).replace(/\s+/g, ' ').trim();
  const excerpt = text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
  return { kind, line: row.line, message, excerpt };
}

function createFileErrorReading(message: string): DeckReading {
  return { cards: [], problems: [{ kind: 'file', line: 1, message }] };
}

function readCardSides({ cells }: Row, { columns, directives }: Table): CardText {
  const readSide = (indexes: number[]) =>
    indexes
      .map((index) => convertToPlainText(cells[index] ?? '', directives.isHtml))
      .filter(isFilled)
      .join('\n\n');
  return { front: readSide(columns.front), back: readSide(columns.back) };
}

function findRowError(row: Row, { front, back }: CardText, table: Table): string | undefined {
  if (row.hasUnclosedQuote) return 'A quote (") is opened and never closed.';
  if (table.directives.isAnki && row.source.startsWith('#')) return 'It is a comment.';
  if (parseHeader(row.cells)) return 'It names the columns.';
  if (MOJIBAKE_PATTERN.test(front + back)) return 'Its accents are garbled. Retype them.';
  if (Math.max(front.length, back.length) > MAX_CARD_SIDE_LENGTH)
    return `A side has over ${formatCount(MAX_CARD_SIDE_LENGTH, 'character')}.`;
  return undefined;
}

function findEmptySideError(row: Row, cards: CardText[]): string | undefined {
  const side = (['front', 'back'] as const).find((name) => cards.some((card) => !card[name]));
  if (!side) return undefined;
  if (hasMedia(row.source)) return `It has no text on the ${side}, and cards hold only text.`;
  return row.cells.length === 1
    ? 'It has no back. Separate the two sides as on the other lines, with a tab, a comma or a semicolon.'
    : `It has no ${side}.`;
}

function findOmission(row: Row, { columns }: Table): string | undefined {
  if (hasMedia(row.source)) return 'Its picture or sound is left out.';
  if (columns.surplus.some((index) => isFilled(row.cells[index])))
    return 'It has more than two columns. Those after the back are left out.';
  return undefined;
}

/**
 * Reads flash cards as Anki, Quizlet, Brainscape and spreadsheets save them. Apart from headers and
 * blank rows, every row becomes a card or a problem. Those among `existingCards` are duplicates.
 */
export function readDeck(text: string, existingCards: CardText[] = []): DeckReading {
  const fileError = findFileError(text);
  if (fileError) return createFileErrorReading(fileError);

  const table = readTable(text, MAX_DECK_CARD_COUNT);
  if (table.rows.length > MAX_DECK_CARD_COUNT) return createFileErrorReading(CARD_COUNT_MESSAGE);

  const cards: CardText[] = [];
  const problems = table.titleRows.map((row) =>
    createProblem('unusable', row, 'It comes before the column names.'),
  );
  if (table.topicHeader) {
    problems.push(createProblem('unusable', table.topicHeader, TOPIC_HEADER_MESSAGE));
  }
  const duplicateMessagesByKey = new Map(
    existingCards.map((card) => [getCardKey(card), 'You already have this card.']),
  );

  function addCard(card: CardText, row: Row) {
    const key = getCardKey(card);
    const duplicateMessage = duplicateMessagesByKey.get(key);
    if (duplicateMessage) {
      problems.push(createProblem('duplicate', row, duplicateMessage));
      return;
    }
    duplicateMessagesByKey.set(key, `It repeats line ${row.line}.`);
    cards.push(card);
  }

  for (const row of table.rows) {
    const note = readCardSides(row, table);
    const rowError = findRowError(row, note, table);
    const rowCards = rowError ? [] : expandCloze(note);
    const error = rowError ?? findEmptySideError(row, rowCards);
    if (error) {
      problems.push(createProblem('unusable', row, error));
      continue;
    }
    const previousCount = cards.length;
    for (const card of rowCards) addCard(card, row);
    if (cards.length > MAX_DECK_CARD_COUNT) return createFileErrorReading(CARD_COUNT_MESSAGE);
    const omission = cards.length > previousCount && findOmission(row, table);
    if (omission) problems.push(createProblem('partial', row, omission));
  }
  return { cards, problems };
}
