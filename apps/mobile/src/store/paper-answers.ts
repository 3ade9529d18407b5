import { updateWrittenAnswers, type MockPaper } from '@coach/core/exams';
import type { MarkableAnswer } from '@coach/core/study';
import { map, type Observable } from 'rxjs';
import { getNow } from '../services/clock';
import type { Database } from './database';
import { mockPapers } from './mock-papers';
import type { ListOptions } from './repository';

/** A written answer of a mock paper. Its `id` is "<paper id>/<question id>". */
export type PaperAnswer = MarkableAnswer & Pick<MockPaper, 'id' | 'userId'>;

export function toPaperAnswer(paper: MockPaper, answer: MarkableAnswer): PaperAnswer {
  return { ...answer, id: `${paper.id}/${answer.question.id}`, userId: paper.userId };
}

/** `options.group` is a status, and selects both the papers and their answers. */
function observeNewest(database: Database, options: ListOptions = {}): Observable<PaperAnswer[]> {
  const listAnswers = (paper: MockPaper) =>
    paper.writtenAnswers
      .filter(({ status }) => options.group === undefined || status === options.group)
      .map((answer) => toPaperAnswer(paper, answer));
  return mockPapers
    .observeNewest(database, options)
    .pipe(map((papers) => papers.flatMap(listAnswers)));
}

function updateRecord(
  database: Database,
  answerId: string,
  getNext: (current: PaperAnswer) => PaperAnswer,
): Promise<boolean> {
  function getNextAnswer(paper: MockPaper, answer: MarkableAnswer): MarkableAnswer {
    const current = toPaperAnswer(paper, answer);
    const next = current.id === answerId ? getNext(current) : current;
    if (next === current) return answer;
    const { id, userId, ...nextAnswer } = next;
    return nextAnswer;
  }

  const paperId = answerId.slice(0, answerId.lastIndexOf('/'));
  return mockPapers.updateRecord(database, paperId, (paper) =>
    updateWrittenAnswers(paper, (answer) => getNextAnswer(paper, answer), getNow()),
  );
}

/** Presents the written answers inside mock papers as records, for the grading queue. */
export const paperAnswers = { observeNewest, updateRecord };
