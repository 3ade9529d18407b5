export * from './flight';
export * from './flight-mark';
