import type { PlaceDetails } from './place-entry';

export const NORTH_AMERICA: readonly PlaceDetails[] = [
  {
    name: 'United States',
    synonyms: ['USA', 'US', 'United States of America', 'America', 'États-Unis', 'Estados Unidos'],
    places: [
      {
        name: 'California',
        places: [
          {
            name: 'North Coast',
            places: [
              {
                name: 'Napa Valley',
                synonyms: ['Napa', 'Napa County'],
                places: [
                  'Oakville',
                  'Rutherford',
                  { name: 'Stags Leap District', synonyms: ['Stags Leap'] },
                  'St. Helena',
                  'Calistoga',
                  'Yountville',
                  'Howell Mountain',
                  'Mount Veeder',
                  { name: 'Spring Mountain District', synonyms: ['Spring Mountain'] },
                  { name: 'Diamond Mountain District', synonyms: ['Diamond Mountain'] },
                  'Atlas Peak',
                  { name: 'Oak Knoll District', synonyms: ['Oak Knoll'] },
                  'Coombsville',
                  'Chiles Valley',
                  { name: 'Carneros', synonyms: ['Los Carneros'], alsoIn: ['Sonoma County'] },
                ],
              },
              {
                name: 'Sonoma County',
                synonyms: ['Sonoma'],
                places: [
                  {
                    name: 'Russian River Valley',
                    synonyms: ['Russian River'],
                    places: ['Green Valley', 'Chalk Hill'],
                  },
                  {
                    name: 'Sonoma Coast',
                    places: ['Fort Ross-Seaview', 'West Sonoma Coast', 'Petaluma Gap'],
                  },
                  'Alexander Valley',
                  { name: 'Dry Creek Valley', synonyms: ['Dry Creek'] },
                  'Knights Valley',
                  'Rockpile',
                  {
                    name: 'Sonoma Valley',
                    places: ['Sonoma Mountain', 'Moon Mountain District', 'Bennett Valley'],
                  },
                ],
              },
              {
                name: 'Mendocino County',
                synonyms: ['Mendocino'],
                places: [
                  'Anderson Valley',
                  'Redwood Valley',
                  'Mendocino Ridge',
                  'Yorkville Highlands',
                  'Potter Valley',
                ],
              },
              { name: 'Lake County', places: ['Red Hills Lake County', 'Clear Lake'] },
              'Suisun Valley',
              'Marin County',
            ],
          },
          {
            name: 'Central Coast',
            places: [
              {
                name: 'Monterey County',
                synonyms: ['Monterey'],
                places: ['Santa Lucia Highlands', 'Arroyo Seco', 'Chalone', 'Carmel Valley'],
              },
              {
                name: 'San Luis Obispo County',
                synonyms: ['San Luis Obispo'],
                places: [
                  { name: 'Paso Robles', places: ['Adelaida District'] },
                  'Edna Valley',
                  { name: 'Arroyo Grande Valley', synonyms: ['Arroyo Grande'] },
                ],
              },
              {
                name: 'Santa Barbara County',
                synonyms: ['Santa Barbara'],
                places: [
                  { name: 'Santa Maria Valley', synonyms: ['Santa Maria'] },
                  {
                    name: 'Santa Ynez Valley',
                    synonyms: ['Santa Ynez'],
                    places: [
                      'Sta. Rita Hills',
                      'Ballard Canyon',
                      'Happy Canyon',
                      'Los Olivos District',
                    ],
                  },
                ],
              },
              // Excluded from the Central Coast AVA in law, but grouped with it by the trade.
              'Santa Cruz Mountains',
              {
                name: 'San Francisco Bay',
                places: [
                  { name: 'Livermore Valley', synonyms: ['Livermore'] },
                  'Santa Clara Valley',
                  { name: 'Contra Costa County', synonyms: ['Contra Costa'] },
                ],
              },
              { name: 'San Benito County', places: ['Mount Harlan'] },
            ],
          },
          {
            name: 'Central Valley',
            places: [
              'Lodi',
              'Clarksburg',
              'Madera',
              { name: 'San Joaquin Valley', synonyms: ['San Joaquin'] },
              'Dunnigan Hills',
            ],
          },
          {
            name: 'Sierra Foothills',
            places: [
              { name: 'Amador County', synonyms: ['Amador'] },
              'El Dorado',
              'Calaveras County',
              'Fair Play',
            ],
          },
          {
            name: 'South Coast',
            places: [
              { name: 'Temecula Valley', synonyms: ['Temecula'] },
              'Cucamonga Valley',
              { name: 'San Diego County', synonyms: ['San Diego'] },
            ],
          },
        ],
      },
      {
        name: 'Oregon',
        alsoIn: ['Pacific Northwest'],
        places: [
          {
            name: 'Willamette Valley',
            synonyms: ['Willamette'],
            places: [
              'Dundee Hills',
              'Eola-Amity Hills',
              { name: 'Chehalem Mountains', places: ['Ribbon Ridge'] },
              'Yamhill-Carlton',
              'McMinnville',
              'Van Duzer Corridor',
            ],
          },
          {
            name: 'Southern Oregon',
            places: [
              { name: 'Umpqua Valley', synonyms: ['Umpqua'] },
              { name: 'Rogue Valley', places: ['Applegate Valley'] },
            ],
          },
        ],
      },
      {
        name: 'Washington',
        synonyms: ['Washington State'],
        alsoIn: ['Pacific Northwest'],
        places: [
          {
            name: 'Columbia Valley',
            places: [
              {
                name: 'Yakima Valley',
                synonyms: ['Yakima'],
                places: ['Red Mountain', 'Rattlesnake Hills', 'Snipes Mountain'],
              },
              { name: 'Walla Walla Valley', synonyms: ['Walla Walla'], alsoIn: ['Oregon'] },
              'Horse Heaven Hills',
              'Wahluke Slope',
              'Ancient Lakes',
              'Lake Chelan',
              'Royal Slope',
              'Naches Heights',
            ],
          },
          { name: 'Columbia Gorge', alsoIn: ['Oregon'] },
          'Puget Sound',
        ],
      },
      {
        name: 'Idaho',
        alsoIn: ['Pacific Northwest'],
        places: [{ name: 'Snake River Valley', alsoIn: ['Oregon'] }],
      },
      { name: 'Pacific Northwest', isUmbrellaZone: true },
      {
        name: 'New York',
        synonyms: ['New York State'],
        places: [
          { name: 'Finger Lakes', places: ['Seneca Lake', 'Cayuga Lake'] },
          {
            name: 'Long Island',
            places: [
              { name: 'North Fork of Long Island', synonyms: ['North Fork'] },
              'The Hamptons',
            ],
          },
          { name: 'Hudson River Region', synonyms: ['Hudson Valley'] },
        ],
      },
      { name: 'Virginia', places: ['Monticello'] },
      { name: 'Texas', places: ['Texas Hill Country', 'Texas High Plains'] },
      { name: 'Michigan', places: ['Old Mission Peninsula', 'Leelanau Peninsula'] },
      'New Mexico',
      'Arizona',
      'Colorado',
      'Missouri',
      'Pennsylvania',
      'North Carolina',
      'Ohio',
      'Maryland',
      'New Jersey',
      'Wisconsin',
      'Illinois',
      'Indiana',
      'Iowa',
      'Minnesota',
      'Massachusetts',
      'Connecticut',
      'Vermont',
      'Tennessee',
      'Kentucky',
    ],
  },
  {
    name: 'Canada',
    places: [
      {
        name: 'Ontario',
        places: [
          {
            name: 'Niagara Peninsula',
            synonyms: ['Niagara'],
            places: [
              {
                name: 'Niagara-on-the-Lake',
                places: [
                  'Four Mile Creek',
                  'Niagara Lakeshore',
                  "St. David's Bench",
                  'Niagara River',
                ],
              },
              {
                name: 'Niagara Escarpment',
                places: ['Beamsville Bench', 'Twenty Mile Bench', 'Short Hills Bench'],
              },
            ],
          },
          'Prince Edward County',
          'Lake Erie North Shore',
        ],
      },
      {
        name: 'British Columbia',
        synonyms: ['BC'],
        places: [
          {
            name: 'Okanagan Valley',
            synonyms: ['Okanagan'],
            places: ['Naramata Bench', 'Golden Mile Bench'],
          },
          { name: 'Similkameen Valley', synonyms: ['Similkameen'] },
          'Vancouver Island',
          'Fraser Valley',
        ],
      },
      { name: 'Nova Scotia', places: ['Annapolis Valley'] },
      'Québec',
    ],
  },
  {
    name: 'Mexico',
    places: [
      {
        name: 'Baja California',
        places: [
          { name: 'Valle de Guadalupe', synonyms: ['Guadalupe Valley'] },
          'Valle de Santo Tomás',
          { name: 'Valle de San Vicente', synonyms: ['San Vicente'] },
          'Ojos Negros',
        ],
      },
      {
        name: 'Coahuila',
        places: [{ name: 'Valle de Parras', synonyms: ['Parras Valley', 'Parras'] }],
      },
      'Querétaro',
      'Guanajuato',
      'Aguascalientes',
      'Zacatecas',
      'Chihuahua',
      'San Luis Potosí',
    ],
  },
];
