export { ImportScreen as default } from '../../../features/cards/import/import-screen';
