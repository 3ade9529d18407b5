import type { ScaleValue } from '@coach/core/grid';

export const SWATCHES: Record<ScaleValue<'colour'>, string> = {
  'lemon-green': '#E6EDAE',
  lemon: '#F6ECA0',
  gold: '#E9C65A',
  amber: '#CE8A2D',
  pink: '#F3AEBB',
  salmon: '#F4A78C',
  orange: '#EC8F4B',
  purple: '#611652',
  ruby: '#921631',
  garnet: '#85291F',
  tawny: '#A5552B',
  brown: '#5E3820',
};
