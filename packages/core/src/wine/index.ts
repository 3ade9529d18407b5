export * from './aromas';
export * from './names';
export * from './reveal';
export * from './styles';
