export { EditCardScreen as default } from '../../../features/cards/edit-card-screen';
