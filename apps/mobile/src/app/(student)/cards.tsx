export { CardsScreen as default } from '../../features/daily/cards-screen';
