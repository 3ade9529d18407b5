export { OwnCardsStudyScreen as default } from '../../../features/daily/own-cards-study-screen';
