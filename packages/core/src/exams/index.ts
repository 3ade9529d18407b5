export * from './draw-paper';
export * from './formats';
export * from './paper';
export * from './paper-summary';
export * from './score-paper';
