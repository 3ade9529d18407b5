import type { PlaceDetails } from './place-entry';

export const CENTRAL_EUROPE: readonly PlaceDetails[] = [
  {
    name: 'Austria',
    synonyms: ['Österreich', 'Autriche'],
    places: [
      {
        name: 'Niederösterreich',
        synonyms: ['Lower Austria'],
        alsoIn: ['Weinland'],
        places: [
          { name: 'Wachau', places: ['Dürnstein', 'Loiben', 'Spitz', 'Weissenkirchen'] },
          'Kremstal',
          { name: 'Kamptal', places: ['Langenlois', 'Heiligenstein'] },
          'Traisental',
          'Wagram',
          'Weinviertel',
          'Carnuntum',
          'Thermenregion',
        ],
      },
      {
        name: 'Burgenland',
        alsoIn: ['Weinland'],
        places: [
          'Neusiedlersee',
          { name: 'Leithaberg', synonyms: ['Neusiedlersee-Hügelland'] },
          { name: 'Rust', places: ['Ruster Ausbruch'] },
          'Mittelburgenland',
          { name: 'Eisenberg', synonyms: ['Südburgenland'] },
          'Rosalia',
        ],
      },
      {
        name: 'Steiermark',
        synonyms: ['Styria'],
        places: [
          { name: 'Südsteiermark', synonyms: ['Southern Styria'] },
          'Vulkanland Steiermark',
          'Weststeiermark',
        ],
      },
      {
        name: 'Vienna',
        synonyms: ['Wien'],
        alsoIn: ['Weinland'],
        places: ['Wiener Gemischter Satz'],
      },
      { name: 'Weinland', isUmbrellaZone: true },
    ],
  },
  {
    name: 'Switzerland',
    synonyms: ['Schweiz', 'Suisse', 'Svizzera'],
    places: [
      { name: 'Valais', synonyms: ['Wallis'] },
      { name: 'Vaud', places: [{ name: 'Lavaux', places: ['Dézaley'] }, 'La Côte', 'Chablais'] },
      { name: 'Geneva', synonyms: ['Genève'] },
      { name: 'Ticino', synonyms: ['Tessin'] },
      { name: 'Three Lakes', synonyms: ['Trois Lacs'], places: ['Neuchâtel'] },
      {
        name: 'German Switzerland',
        synonyms: ['Deutschschweiz'],
        places: [
          { name: 'Graubünden', synonyms: ['Grisons'] },
          'Zürich',
          'Schaffhausen',
          'Aargau',
          'Thurgau',
        ],
      },
    ],
  },
  {
    name: 'Hungary',
    synonyms: ['Magyarország', 'Ungarn'],
    places: [
      { name: 'Tokaj', synonyms: ['Tokaji', 'Tokay', 'Tokaj-Hegyalja'] },
      { name: 'Eger', synonyms: ['Egri'], places: ['Egri Bikavér'] },
      'Villány',
      'Szekszárd',
      'Sopron',
      'Mátra',
      'Kunság',
      'Etyek-Buda',
      'Pannonhalma',
      {
        name: 'Balaton',
        places: [
          'Badacsony',
          { name: 'Somló', synonyms: ['Nagy-Somló'] },
          'Balatonfüred-Csopak',
          'Balatonboglár',
        ],
      },
      'Neszmély',
      'Pécs',
      'Tolna',
      'Hajós-Baja',
      'Bükk',
      { name: 'Dunántúl', synonyms: ['Dunántúli', 'Transdanubia'] },
    ],
  },
  {
    name: 'Czechia',
    synonyms: ['Czech Republic', 'Česko'],
    places: [
      {
        name: 'Moravia',
        synonyms: ['Morava'],
        places: [
          { name: 'Mikulov', synonyms: ['Mikulovská'] },
          { name: 'Znojmo', synonyms: ['Znojemská'] },
          'Velké Pavlovice',
          'Slovácko',
        ],
      },
      { name: 'Bohemia', synonyms: ['Čechy'] },
    ],
  },
  {
    name: 'Slovakia',
    synonyms: ['Slovensko'],
    places: [
      { name: 'Small Carpathians', synonyms: ['Malokarpatská'] },
      { name: 'South Slovakia', synonyms: ['Južnoslovenská'] },
      'Nitra',
      { name: 'Slovak Tokaj', synonyms: ['Tokaj'] },
    ],
  },
  { name: 'Poland', synonyms: ['Polska'], places: ['Zielona Góra'] },
];
