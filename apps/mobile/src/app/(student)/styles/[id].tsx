export { StyleScreen as default } from '../../../features/practice/guide/style-screen';
