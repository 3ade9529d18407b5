import {
  getFields,
  getSectionFields,
  GRID_SECTIONS,
  isDescriptorField,
  isScaleField,
  type GridSection,
  type Level,
} from '../../grid';
import { type Marks, type MarkTotal, sumMarks } from '../../marks';
import type { MarkingInput } from '../score';
import { markDescriptors, type DescriptorLine } from './descriptor-line';
import { listDroppedMarks } from './dropped-marks';
import { markScales, type ScaleLine } from './scale-line';

export type ExamLine = ScaleLine | DescriptorLine;

interface ExamSection extends Marks {
  section: GridSection;
  lines: ExamLine[];
}

export interface ExamMark extends MarkTotal {
  sections: ExamSection[];
  /** The easy marks that were dropped, in tasting order: "no finish called". */
  droppedMarks: string[];
}

/** Level 2 has no tasting paper. */
export function hasExamMark(level: Level): boolean {
  return level !== 'L2';
}

/**
 * Marks a note as the Level 3 tasting paper does: out of 20, or 21 for a red, with nothing for
 * clarity or identification. What the level or the key lacks is left out of `possible`.
 */
export function examMark(input: MarkingInput): ExamMark {
  const { level, grid, answerKey } = input;
  const scaleFields = getFields(level)
    .filter(isScaleField)
    .filter((field) => field !== 'clarity');
  const scaleLines = markScales(scaleFields, input);

  const sections = GRID_SECTIONS.map((section): ExamSection => {
    const lines = getSectionFields(section, level)
      .map((field) =>
        isDescriptorField(field)
          ? markDescriptors(field, grid, answerKey)
          : scaleLines.find(({ fieldKey }) => fieldKey === field),
      )
      .filter((line) => line !== undefined);
    const { earned, possible } = sumMarks(lines);
    return { section, earned, possible, lines };
  }).filter(({ lines }) => lines.length > 0);

  const droppedMarks = sections.flatMap(({ lines }) => lines.flatMap(listDroppedMarks));
  return { ...sumMarks(sections), sections, droppedMarks: [...new Set(droppedMarks)] };
}
