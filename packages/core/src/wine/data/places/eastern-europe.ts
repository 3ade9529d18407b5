import type { PlaceDetails } from './place-entry';

export const EASTERN_EUROPE: readonly PlaceDetails[] = [
  {
    name: 'Slovenia',
    synonyms: ['Slovenija'],
    places: [
      {
        name: 'Primorska',
        places: [
          { name: 'Goriška Brda', synonyms: ['Brda'] },
          { name: 'Vipava Valley', synonyms: ['Vipava', 'Vipavska Dolina'] },
          'Kras',
          { name: 'Slovenian Istria', synonyms: ['Slovenska Istra'] },
        ],
      },
      { name: 'Podravje', places: [{ name: 'Štajerska', synonyms: ['Štajerska Slovenija'] }] },
      'Posavje',
    ],
  },
  {
    name: 'Croatia',
    synonyms: ['Hrvatska'],
    places: [
      { name: 'Istria', synonyms: ['Istra'] },
      {
        name: 'Dalmatia',
        synonyms: ['Dalmacija'],
        places: [{ name: 'Pelješac', places: ['Dingač', 'Postup'] }, 'Hvar', 'Korčula'],
      },
      { name: 'Slavonia', synonyms: ['Slavonija'], places: ['Kutjevo'] },
      'Plešivica',
    ],
  },
  { name: 'Serbia', synonyms: ['Srbija'], places: ['Fruška Gora', 'Šumadija', 'Župa', 'Negotin'] },
  {
    name: 'Bosnia and Herzegovina',
    synonyms: ['Bosnia', 'Bosnia-Herzegovina'],
    places: [{ name: 'Herzegovina', places: ['Mostar'] }],
  },
  { name: 'Montenegro', synonyms: ['Crna Gora'], places: ['Lake Skadar'] },
  {
    name: 'North Macedonia',
    synonyms: ['Macedonia', 'Republic of Macedonia'],
    places: [{ name: 'Povardarie', synonyms: ['Vardar Valley'], places: ['Tikveš'] }],
  },
  {
    name: 'Bulgaria',
    places: [
      {
        name: 'Thracian Valley',
        synonyms: ['Thracian Lowlands'],
        places: ['Sakar', { name: 'Struma Valley', places: ['Melnik'] }],
      },
      { name: 'Danubian Plain', synonyms: ['Danube Plain'] },
    ],
  },
  {
    name: 'Romania',
    places: [
      { name: 'Muntenia', places: ['Dealu Mare'] },
      { name: 'Oltenia', places: ['Drăgășani'] },
      { name: 'Transylvania', synonyms: ['Transilvania'], places: ['Târnave'] },
      { name: 'Banat', places: ['Recaș'] },
      { name: 'Dobrogea', places: ['Murfatlar'] },
      { name: 'Moldavian Hills', synonyms: ['Dealurile Moldovei'], places: ['Cotnari'] },
      { name: 'Crișana', places: ['Miniș'] },
    ],
  },
  {
    name: 'Moldova',
    synonyms: ['Republic of Moldova'],
    places: ['Codru', { name: 'Ștefan Vodă', places: ['Purcari'] }, 'Valul lui Traian'],
  },
  {
    name: 'Ukraine',
    places: [
      { name: 'Odesa', synonyms: ['Odessa'] },
      { name: 'Zakarpattia', synonyms: ['Transcarpathia'] },
      'Kherson',
      'Crimea',
    ],
  },
  {
    name: 'Russia',
    synonyms: ['Russian Federation'],
    places: [
      {
        name: 'Krasnodar',
        synonyms: ['Kuban'],
        places: [{ name: 'Taman Peninsula', synonyms: ['Taman'] }, 'Anapa', 'Novorossiysk'],
      },
      'Don Valley',
      'Dagestan',
    ],
  },
  {
    name: 'Georgia',
    synonyms: ['Sakartvelo'],
    places: [
      {
        name: 'Kakheti',
        places: [
          'Kindzmarauli',
          'Mukuzani',
          'Tsinandali',
          'Napareuli',
          'Akhasheni',
          'Kvareli',
          'Alazani Valley',
        ],
      },
      'Kartli',
      'Imereti',
      { name: 'Racha-Lechkhumi', synonyms: ['Racha'], places: ['Khvanchkara', 'Tvishi'] },
    ],
  },
  { name: 'Armenia', places: ['Vayots Dzor', 'Aragatsotn', 'Armavir', 'Ararat'] },
  { name: 'Azerbaijan' },
];
