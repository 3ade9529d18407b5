export { WrittenAnswerScreen as default } from '../../../../../features/exams/result/written-answer-screen';
