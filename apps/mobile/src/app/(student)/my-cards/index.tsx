export { MyCardsScreen as default } from '../../../features/cards/my-cards-screen';
