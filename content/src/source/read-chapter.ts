import { readdirSync } from 'node:fs';
import path from 'node:path';
import { readRecord, readRecordList, type SourceRecord } from './read-records';
import { readTextFile, type ReadContext } from './read-text-file';
import {
  chapterDetailsSchema,
  sourceCardSchema,
  sourceFactSchema,
  sourceMcqSchema,
  sourceWrittenQuestionSchema,
  type ChapterDetails,
  type SourceCard,
  type SourceFact,
  type SourceMcq,
  type SourceWrittenQuestion,
} from './schemas';

export const CHAPTERS_DIRECTORY = 'chapters';
export const ITEM_KINDS = ['facts', 'cards', 'mcqs', 'writtenQs'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

const FILE_NAMES = {
  details: 'chapter.yaml',
  markdown: 'text.md',
  facts: 'facts.yaml',
  cards: 'cards.yaml',
  mcqs: 'mcqs.yaml',
  writtenQs: 'written.yaml',
};

/** An item list is `undefined` if its file is unreadable. */
export interface SourceChapter {
  id: string;
  directory: string;
  details: SourceRecord<ChapterDetails>;
  markdown: SourceRecord<string>;
  facts: SourceRecord<SourceFact>[] | undefined;
  cards: SourceRecord<SourceCard>[] | undefined;
  mcqs: SourceRecord<SourceMcq>[] | undefined;
  writtenQs: SourceRecord<SourceWrittenQuestion>[] | undefined;
}

export function readChapter(context: ReadContext, id: string): SourceChapter {
  const directory = `${CHAPTERS_DIRECTORY}/${id}`;
  const getFile = (key: keyof typeof FILE_NAMES) => `${directory}/${FILE_NAMES[key]}`;
  reportUnknownFiles(context, directory);
  return {
    id,
    directory,
    details: readRecord(context, getFile('details'), chapterDetailsSchema),
    markdown: {
      location: { file: getFile('markdown') },
      value: readTextFile(context, getFile('markdown')),
    },
    facts: readRecordList(context, getFile('facts'), sourceFactSchema),
    cards: readRecordList(context, getFile('cards'), sourceCardSchema),
    mcqs: readRecordList(context, getFile('mcqs'), sourceMcqSchema),
    writtenQs: readRecordList(context, getFile('writtenQs'), sourceWrittenQuestionSchema),
  };
}

/** Content saved under another name, such as `cards.yml`, would be silently left out. */
function reportUnknownFiles(context: ReadContext, directory: string): void {
  const knownNames = Object.values(FILE_NAMES);
  for (const name of readdirSync(path.join(context.contentDirectory, directory))) {
    if (/^\w.*\.(ya?ml|md)$/i.test(name) && !knownNames.includes(name)) {
      context.problems.push({
        file: `${directory}/${name}`,
        message: `unknown file; expected one of ${knownNames.join(', ')}`,
      });
    }
  }
}
