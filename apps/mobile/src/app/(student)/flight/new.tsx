export { NewFlightScreen as default } from '../../../features/flights/new-flight-screen';
