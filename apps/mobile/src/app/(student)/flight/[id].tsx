export { FlightScreen as default } from '../../../features/flights/flight-screen';
