import { formatCount } from '@coach/core/text';
import { createHash } from 'node:crypto';
import {
  contentPackSchema,
  OPTION_COUNT,
  WRITTEN_MAX_SCORE,
  type ContentPack,
} from '@coach/core/content';
import type { SourceChapter } from './source/read-chapter';
import { getValidValues, type SourceRecord } from './source/read-records';
import type { SourceMcq, SourceWrittenQuestion } from './source/schemas';

/** `sourceChapters` must have passed every check. */
export function createPack(version: number, sourceChapters: SourceChapter[]): ContentPack {
  const chapters = sourceChapters.toSorted((a, b) => getOrder(a) - getOrder(b));

  function collectItems<Item>(
    select: (chapter: SourceChapter) => SourceRecord<Item>[] | undefined,
  ) {
    return chapters.flatMap((chapter) =>
      getValidValues(select(chapter)).map((item) => ({ ...item, chapterId: chapter.id })),
    );
  }

  return contentPackSchema.parse({
    version,
    chapters: chapters.map(({ id, details, markdown }) => ({
      id,
      ...details.value,
      markdown: markdown.value,
    })),
    facts: collectItems((chapter) => chapter.facts),
    cards: collectItems((chapter) => chapter.cards),
    mcqs: collectItems((chapter) => chapter.mcqs).map(mergeOptions),
    writtenQs: collectItems((chapter) => chapter.writtenQs).map(addRubric),
  });
}

function getOrder(chapter: SourceChapter): number {
  return chapter.details.value?.order ?? 0;
}

function mergeOptions({ answer, distractors, ...mcq }: SourceMcq) {
  // A hash of the id spreads the answers over the indexes, identically in every build.
  const correctIndex = createHash('sha256').update(mcq.id).digest().readUInt8() % OPTION_COUNT;
  return { ...mcq, options: distractors.toSpliced(correctIndex, 0, answer), correctIndex };
}

function addRubric(question: SourceWrittenQuestion) {
  const rubric = question.points
    .map(({ text, marks }, index) => `${index + 1}. ${text} (${formatCount(marks, 'mark')})`)
    .join('\n');
  return { ...question, rubric, maxScore: WRITTEN_MAX_SCORE };
}
