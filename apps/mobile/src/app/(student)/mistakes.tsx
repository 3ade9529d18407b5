export { MistakesScreen as default } from '../../features/theory/quiz/mistakes-screen';
