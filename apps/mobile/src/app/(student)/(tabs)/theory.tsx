export { TheoryScreen as default } from '../../../features/theory/contents/theory-screen';
