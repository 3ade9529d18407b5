import type { PlaceDetails } from './place-entry';

export const NORTHERN_EUROPE: readonly PlaceDetails[] = [
  {
    name: 'United Kingdom',
    synonyms: ['England', 'UK', 'Great Britain', 'Britain'],
    places: [
      'Kent',
      { name: 'Sussex', places: ['East Sussex', 'West Sussex'] },
      'Hampshire',
      'Surrey',
      'Essex',
      'Dorset',
      'Cornwall',
      'Devon',
      'Wales',
    ],
  },
  { name: 'Luxembourg', places: [{ name: 'Moselle Luxembourgeoise', synonyms: ['Moselle'] }] },
  {
    name: 'Belgium',
    synonyms: ['Belgique', 'België'],
    places: ['Hageland', 'Côtes de Sambre et Meuse'],
  },
  { name: 'Netherlands', synonyms: ['Nederland', 'Holland'], places: ['Limburg'] },
  { name: 'Denmark', synonyms: ['Danmark'] },
  { name: 'Sweden', synonyms: ['Sverige'], places: ['Skåne'] },
];
