export { QuizReviewScreen as default } from '../../../../features/exams/result/quiz-review-screen';
