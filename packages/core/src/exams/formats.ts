import type { Mcq, Topic } from '../content';
import type { Level } from '../grid';
import { sumBy } from '../numbers';

export interface PaperSection {
  title: string;
  topics: Topic[];
  questionCount: number;
}

export interface PaperFormat {
  durationMinutes: number;
  /** The multiple-choice part; empty when the paper has none. */
  sections: PaperSection[];
  writtenQuestionCount: number;
  /** The lowest overall percentage of each band above a pass. */
  bands: { merit: number; distinction: number };
}

const ADVANCED_BANDS = { merit: 65, distinction: 80 };

export const PAPER_FORMATS: Record<Level, PaperFormat> = {
  L2: {
    durationMinutes: 60,
    sections: [
      { title: 'The vineyard', topics: ['vineyard'], questionCount: 5 },
      { title: 'Winemaking', topics: ['winemaking'], questionCount: 4 },
      { title: 'Principal grapes', topics: ['principal-grapes'], questionCount: 19 },
      { title: 'Regional grapes', topics: ['regional-grapes'], questionCount: 12 },
      { title: 'Sparkling and fortified', topics: ['sparkling', 'fortified'], questionCount: 6 },
      { title: 'Service and food', topics: ['service'], questionCount: 4 },
    ],
    writtenQuestionCount: 0,
    bands: { merit: 70, distinction: 85 },
  },
  L3: {
    durationMinutes: 120,
    sections: [
      { title: 'Growing and making', topics: ['vineyard', 'winemaking'], questionCount: 8 },
      { title: 'Still wines', topics: ['principal-grapes', 'regional-grapes'], questionCount: 28 },
      { title: 'Sparkling wines', topics: ['sparkling'], questionCount: 5 },
      { title: 'Fortified wines', topics: ['fortified'], questionCount: 5 },
      { title: 'Service and food', topics: ['service'], questionCount: 4 },
    ],
    writtenQuestionCount: 4,
    bands: ADVANCED_BANDS,
  },
  DIP: { durationMinutes: 90, sections: [], writtenQuestionCount: 6, bands: ADVANCED_BANDS },
};

/** The written part is scaled to this many marks, whatever its number of questions. */
export const WRITTEN_PART_MARKS = 100;

export function countSectionQuestions(sections: PaperSection[]): number {
  return sumBy(sections, ({ questionCount }) => questionCount);
}

export function isInSection({ topic }: Mcq, { topics }: PaperSection): boolean {
  return topics.includes(topic);
}
