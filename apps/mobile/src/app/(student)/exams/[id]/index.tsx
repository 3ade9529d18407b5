export { PaperScreen as default } from '../../../../features/exams/paper-screen';
