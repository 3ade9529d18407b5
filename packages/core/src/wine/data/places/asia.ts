import type { PlaceDetails } from './place-entry';

export const ASIA: readonly PlaceDetails[] = [
  {
    name: 'China',
    places: [
      {
        name: 'Ningxia',
        places: [{ name: 'Helan Mountain', synonyms: ['Helan Mountain East', 'Helan Shan'] }],
      },
      { name: 'Shandong', places: [{ name: 'Yantai', places: ['Penglai'] }] },
      'Xinjiang',
      { name: 'Hebei', places: ['Huailai', 'Changli'] },
      'Yunnan',
      'Shanxi',
    ],
  },
  {
    name: 'Japan',
    synonyms: ['Nippon'],
    places: [
      { name: 'Yamanashi', places: ['Katsunuma'] },
      'Nagano',
      { name: 'Hokkaido', places: ['Yoichi'] },
      'Yamagata',
    ],
  },
  {
    name: 'India',
    places: [
      { name: 'Maharashtra', places: [{ name: 'Nashik', synonyms: ['Nasik'] }] },
      { name: 'Karnataka', places: ['Nandi Hills'] },
    ],
  },
  { name: 'Thailand', places: ['Khao Yai', 'Hua Hin'] },
];
