import type { PlaceDetails } from './place-entry';

export const PORTUGAL: PlaceDetails = {
  name: 'Portugal',
  places: [
    {
      name: 'Douro',
      synonyms: ['Douro Valley', 'Duriense', 'Alto Douro'],
      places: [
        { name: 'Porto', synonyms: ['Port', 'Oporto', 'Vinho do Porto'] },
        'Baixo Corgo',
        'Cima Corgo',
        'Douro Superior',
      ],
    },
    {
      name: 'Minho',
      places: [
        { name: 'Vinho Verde', synonyms: ['Vinhos Verdes'], places: ['Monção e Melgaço', 'Baião'] },
      ],
    },
    { name: 'Trás-os-Montes', synonyms: ['Transmontano'] },
    {
      name: 'Beiras',
      places: [
        { name: 'Dão', synonyms: ['Terras do Dão'] },
        { name: 'Beira Atlântico', places: ['Bairrada'] },
        { name: 'Beira Interior', synonyms: ['Terras da Beira'] },
        'Távora-Varosa',
        'Lafões',
      ],
    },
    {
      name: 'Lisboa',
      synonyms: ['Lisbon', 'Estremadura'],
      places: [
        'Alenquer',
        'Bucelas',
        'Colares',
        'Carcavelos',
        'Óbidos',
        'Torres Vedras',
        'Arruda',
        "Encostas d'Aire",
      ],
    },
    { name: 'Tejo', synonyms: ['Ribatejo', 'Ribatejano'], places: ['Almeirim', 'Cartaxo'] },
    {
      name: 'Península de Setúbal',
      synonyms: ['Setúbal Peninsula', 'Terras do Sado'],
      places: [{ name: 'Setúbal', synonyms: ['Moscatel de Setúbal'] }, 'Palmela'],
    },
    {
      name: 'Alentejo',
      synonyms: ['Alentejano'],
      places: [
        'Borba',
        'Évora',
        'Portalegre',
        'Redondo',
        'Reguengos',
        'Vidigueira',
        'Moura',
        'Granja-Amareleja',
      ],
    },
    { name: 'Algarve', places: ['Lagoa', 'Tavira'] },
    'Madeira',
    // The islands' unfortified wines, which are kept apart from the fortified appellation.
    { name: 'Madeirense', synonyms: ['Terras Madeirenses'] },
    { name: 'Azores', synonyms: ['Açores'], places: ['Pico'] },
  ],
};
