import { createBackupWriter } from '..';
import { updateWrittenAnswers } from '../../exams';
import { buildPaper, buildSubmittedPaper } from '../../exams/test';
import { endFlight } from '../../flights';
import { buildFlight } from '../../flights/test';
import { buildPracticeRound } from '../../practice/test';
import { applyMarkingReply, createCardReview, createOwnCard } from '../../study';
import { buildGoal } from '../../study/daily/test';
import {
  buildQuizAttempt,
  buildWrittenAttempt,
  MARKING_REPLY,
  VOUVRAY_QUESTION,
} from '../../study/test';
import { createNote, markUngraded } from '../../tasting';
import { buildGradedTasting, buildWaitingTasting, LATER, NOW } from '../../tasting/test';

export const PROFILE = {
  id: 'sample',
  email: 'student@example.com',
  displayName: 'Sample student',
  level: 'DIP',
  examDate: '2027-06-01',
  morningTime: '07:30',
  eveningTime: '21:00',
  aiConsent: true,
};

/** Records of every collection, and of every kind within one. */
export function buildCollections() {
  const timestamps = { createdAt: NOW.instant, updatedAt: LATER.instant };
  const { flight, glasses } = buildFlight();
  const markAnswer = (answer) => applyMarkingReply(answer, MARKING_REPLY, LATER);
  const cardFields = { id: 'card-1', userId: 'sample', front: 'Côte-Rôtie', back: 'Syrah' };
  return {
    tastings: [
      buildGradedTasting({ transcript: 'Deep ruby, "cassis"\nand crème de mûre 🍷' }),
      markUngraded(buildWaitingTasting({ id: 'tasting-2' }), 'noConsent', LATER),
      ...glasses,
    ],
    flights: [endFlight(flight, LATER)],
    practiceRounds: [
      buildPracticeRound(),
      buildPracticeRound({
        id: 'round-2',
        kind: 'structure',
        itemIndex: 0,
        items: [{ styleId: 'chablis', note: createNote('L3') }],
      }),
    ],
    attempts: [buildQuizAttempt(), markAnswer(buildWrittenAttempt())],
    answerDrafts: [
      { ...timestamps, id: 'burgundy-w01', kind: 'written', answer: 'The climate is' },
      {
        ...timestamps,
        id: 'loire',
        kind: 'quiz',
        attemptId: 'attempt-3',
        items: [{ question: VOUVRAY_QUESTION, answer: null }],
        itemIndex: 0,
      },
    ],
    mockPapers: [
      updateWrittenAnswers(buildSubmittedPaper(), markAnswer, LATER),
      buildPaper({ id: 'paper-2' }),
    ],
    ownCards: [createOwnCard(cardFields, NOW)],
    cardReviews: [
      createCardReview({ id: 'review-1', userId: 'sample', cardId: 'card-1', result: 'knew' }, NOW),
    ],
    chapterReads: [{ ...timestamps, id: 'loire' }],
    dailyGoals: [buildGoal(NOW, ['morning', 'cards'])],
    flags: [
      {
        id: 'flag-1',
        kind: 'question',
        itemId: VOUVRAY_QUESTION.id,
        comment: 'Two options fit.',
        createdAt: NOW.instant,
        status: 'sent',
      },
    ],
    deletions: [{ id: 'deleted-1', createdAt: LATER.instant }],
  };
}

export function buildBackupText(collections = buildCollections(), profile = PROFILE) {
  const writer = createBackupWriter(profile, LATER);
  for (const [name, records] of Object.entries(collections)) writer.addRecords(name, records);
  return writer.getText();
}
