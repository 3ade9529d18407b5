export { ChapterQuizScreen as default } from '../../../../features/theory/quiz/chapter-quiz-screen';
