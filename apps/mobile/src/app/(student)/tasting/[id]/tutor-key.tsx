export { TutorKeyScreen as default } from '../../../../features/tasting/tutor-key-screen';
