export { StyleGuideScreen as default } from '../../../features/practice/guide/style-guide-screen';
