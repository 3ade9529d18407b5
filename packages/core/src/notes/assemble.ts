import {
  getAlcoholStep,
  hasField,
  isDescriptorField,
  isScaleField,
  MAX_AROMA_COUNT,
  projectOntoScale,
  type FieldKey,
  type GridValues,
  type Level,
  type WineColour,
} from '../grid';
import type { Call } from './fields/call';

/** The words that were understood as `field`, as UTF-16 offsets. `end` is exclusive. */
export interface NoteSpan {
  start: number;
  end: number;
  field: FieldKey;
}

export interface NoteReading {
  /** Holds only the fields that the note calls. */
  grid: GridValues;
  /** Sorted and non-overlapping. */
  spans: NoteSpan[];
}

function addDescriptor(names: string[], name: string): boolean {
  if (names.includes(name)) return true;
  if (names.length === MAX_AROMA_COUNT) return false;
  names.push(name);
  return true;
}

/** Writes `call` to `grid`, and returns whether the grid now agrees with it. */
function applyCall(grid: GridValues, call: Call, level: Level, wineColour?: WineColour): boolean {
  const { field } = call;
  if (!hasField(level, field)) return false;
  if (isDescriptorField(field)) {
    grid[field] ??= [];
    return addDescriptor(grid[field], String(call.value));
  }

  const abv = field === 'alcohol' && typeof call.value === 'number' ? call.value : undefined;
  const fullScaleValue = abv === undefined ? String(call.value) : getAlcoholStep(abv);
  const value = isScaleField(field)
    ? projectOntoScale(field, fullScaleValue, level, wineColour)
    : call.value;
  if (value === undefined) return false;
  const isChange = field in grid && grid[field] !== value;
  if (isChange && call.isTentative) return false;

  Object.assign(grid, { [field]: value });
  if (abv !== undefined) grid.abvGuess = abv;
  else if (field === 'alcohol' && isChange) delete grid.abvGuess;
  return true;
}

/** Sorts `spans`, drops those that overlap, and joins neighbours of one field across a space. */
function mergeSpans(spans: NoteSpan[], text: string): NoteSpan[] {
  const merged: NoteSpan[] = [];
  for (const span of spans.sort((first, second) => first.start - second.start)) {
    const last = merged.at(-1);
    if (last && span.start < last.end) continue;
    if (text[span.end] === ')' && text.slice(span.start, span.end).includes('(')) span.end += 1;
    const isJoinable = last?.field === span.field && !isDescriptorField(span.field);
    if (isJoinable && /^[ -]?$/.test(text.slice(last.end, span.start))) last.end = span.end;
    else merged.push(span);
  }
  return merged;
}

/** Applies `calls` in the order spoken, so that the last firm call of a field wins. */
export function assembleReading(calls: Call[], level: Level, text: string): NoteReading {
  const grid: GridValues = {};
  const spans: NoteSpan[] = [];
  // Level 2 has no brown; a wine whose tannin is called is taken to be red.
  const wineColour = calls.some((call) => call.field === 'tannin') ? 'red' : undefined;
  for (const call of calls.sort((first, second) => first.source.start - second.source.start)) {
    if (!applyCall(grid, call, level, wineColour)) continue;
    const { field, source, label } = call;
    spans.push({ start: source.start, end: source.end, field });
    // The "lemon" of "pale lemon" is the span of the colour.
    if (label && label.kind !== 'hue') spans.push({ start: label.start, end: label.end, field });
  }
  return { grid, spans: mergeSpans(spans, text) };
}
