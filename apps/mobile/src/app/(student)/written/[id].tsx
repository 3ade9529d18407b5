export { AnswerScreen as default } from '../../../features/theory/written/answer-screen';
