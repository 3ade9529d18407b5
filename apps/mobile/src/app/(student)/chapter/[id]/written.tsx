export { QuestionListScreen as default } from '../../../../features/theory/written/question-list-screen';
