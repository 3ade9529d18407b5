export { NewCardScreen as default } from '../../../features/cards/new-card-screen';
