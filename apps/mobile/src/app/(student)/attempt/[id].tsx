export { AttemptScreen as default } from '../../../features/theory/attempt/attempt-screen';
