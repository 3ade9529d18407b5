import { GRID_SECTIONS, type GridValues, type Level } from '../../grid';
import { shuffleItems, type Random } from '../../random';
import { drawStyleNote, getStyle, isStyleAtLevel, rankStyles, type WineStyle } from '../../wine';
import { findClues, formatClues, getLookAlikeTips } from '../clues';
import type { NamingItem, PracticeRound } from './round';

const RIVAL_COUNT = 3;
/** Rivals are drawn from this many, so that a set of options never gives its answer away. */
const RIVAL_CANDIDATE_COUNT = 5;
const MIN_CLUE_COUNT = 2;
/** One descriptor in this many shows only on the palate. */
const FLAVOUR_INTERVAL = 3;

function drawNamingGrid(style: WineStyle, level: Level, random: Random): GridValues {
  const { aromaNotes = [], ...grid } = drawStyleNote(style, level, random);
  const flavourCount = Math.floor(aromaNotes.length / FLAVOUR_INTERVAL);
  const flavourNotes = shuffleItems(aromaNotes, random).slice(0, flavourCount);
  return {
    ...grid,
    aromaNotes: aromaNotes.filter((name) => !flavourNotes.includes(name)),
    flavourNotes: aromaNotes.filter((name, index) => index === 0 || flavourNotes.includes(name)),
  };
}

/** Wines of one grape and type share too many aromas for any but the structure to be fair clues. */
function isRuledOut(rival: WineStyle, style: WineStyle, grid: GridValues, level: Level): boolean {
  const { calls, aromas } = findClues(grid, level, style, rival);
  const isSameGrape = rival.type === style.type && rival.grapes[0] === style.grapes[0];
  return calls.length + (isSameGrape ? 0 : aromas.length) >= MIN_CLUE_COUNT;
}

/** The styles nearest to the note, known look-alikes first, that the note still rules out. */
function drawRivals(style: WineStyle, grid: GridValues, level: Level, random: Random): WineStyle[] {
  const isLookAlike = (rival: WineStyle) =>
    rival.colour === style.colour && style.lookAlikes.some(({ styleId }) => styleId === rival.id);
  const isSameType = (rival: WineStyle) => rival.type === style.type;
  const nearestStyles = rankStyles(grid, level)
    .map((ranked) => ranked.style)
    .filter((rival) => rival !== style && isStyleAtLevel(rival, level))
    .sort(
      (a, b) =>
        Number(isSameType(b)) - Number(isSameType(a)) ||
        Number(isLookAlike(b)) - Number(isLookAlike(a)),
    );

  const candidates: WineStyle[] = [];
  for (const rival of nearestStyles) {
    // A rival of another type or colour is easily ruled out, and only fills the options.
    const maxCount =
      isSameType(rival) && rival.colour === style.colour ? RIVAL_CANDIDATE_COUNT : RIVAL_COUNT;
    if (candidates.length >= maxCount) break;
    if (isRuledOut(rival, style, grid, level)) candidates.push(rival);
  }
  return shuffleItems(candidates, random).slice(0, RIVAL_COUNT);
}

export function createNamingItem(style: WineStyle, level: Level, random: Random): NamingItem {
  const grid = drawNamingGrid(style, level, random);
  const options = shuffleItems([style, ...drawRivals(style, grid, level, random)], random);
  return { styleId: style.id, grid, optionIds: options.map(({ id }) => id), sectionIndex: 0 };
}

function updateUnansweredItem(
  round: PracticeRound,
  itemIndex: number,
  changes: Partial<NamingItem>,
): PracticeRound {
  if (round.kind !== 'naming') return round;
  const items = round.items.map((item, index) =>
    index === itemIndex && item.answerId === undefined ? { ...item, ...changes } : item,
  );
  return { ...round, items };
}

export function showSection(round: PracticeRound, itemIndex: number, sectionIndex: number) {
  return updateUnansweredItem(round, itemIndex, {
    sectionIndex: Math.min(sectionIndex, GRID_SECTIONS.length - 1),
  });
}

/** The first answer is final. */
export function answerNamingItem(round: PracticeRound, itemIndex: number, answerId: string) {
  return updateUnansweredItem(round, itemIndex, { answerId });
}

/** Why the note was not of the style that the student chose. Undefined unless they were wrong. */
export function explainWrongAnswer(item: NamingItem, level: Level): string | undefined {
  const style = getStyle(item.styleId);
  const answer = getStyle(item.answerId ?? item.styleId);
  if (!style || !answer || style === answer) return undefined;
  const clues = formatClues(findClues(item.grid, level, style, answer));
  const [tip] = getLookAlikeTips(style, answer);
  return [clues && `You wouldn't expect ${clues} from ${answer.name}.`, tip]
    .filter(Boolean)
    .join(' ');
}
