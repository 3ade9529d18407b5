export { ChapterScreen as default } from '../../../../features/theory/chapter/chapter-screen';
