export { CompareScreen as default } from '../../../features/practice/guide/compare-screen';
