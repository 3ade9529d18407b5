import type { PlaceDetails } from './place-entry';

export const OCEANIA: readonly PlaceDetails[] = [
  {
    name: 'Australia',
    synonyms: ['Australie', 'Australien'],
    places: [
      {
        name: 'South Eastern Australia',
        synonyms: ['South East Australia', 'SE Australia'],
        isUmbrellaZone: true,
      },
      {
        name: 'South Australia',
        alsoIn: ['South Eastern Australia'],
        places: [
          {
            name: 'Barossa',
            places: ['Barossa Valley', { name: 'Eden Valley', places: ['High Eden'] }],
          },
          {
            name: 'Mount Lofty Ranges',
            places: [
              {
                name: 'Clare Valley',
                synonyms: ['Clare'],
                places: ['Watervale', 'Polish Hill River'],
              },
              { name: 'Adelaide Hills', places: ['Piccadilly Valley', 'Lenswood'] },
              'Adelaide Plains',
            ],
          },
          {
            name: 'Fleurieu',
            places: [
              'McLaren Vale',
              'Langhorne Creek',
              'Currency Creek',
              'Kangaroo Island',
              'Southern Fleurieu',
            ],
          },
          {
            name: 'Limestone Coast',
            places: [
              'Coonawarra',
              'Padthaway',
              'Wrattonbully',
              'Mount Benson',
              'Mount Gambier',
              'Robe',
            ],
          },
          'Riverland',
          'Southern Flinders Ranges',
        ],
      },
      {
        name: 'New South Wales',
        synonyms: ['NSW'],
        alsoIn: ['South Eastern Australia'],
        places: [
          {
            name: 'Hunter Valley',
            synonyms: ['Hunter'],
            places: [
              'Pokolbin',
              'Broke Fordwich',
              { name: 'Upper Hunter Valley', synonyms: ['Upper Hunter'] },
              { name: 'Lower Hunter Valley', synonyms: ['Lower Hunter'] },
            ],
          },
          { name: 'Central Ranges', places: ['Mudgee', 'Orange', 'Cowra'] },
          'Riverina',
          { name: 'Canberra District', synonyms: ['Canberra'] },
          'Hilltops',
          'Tumbarumba',
          'Gundagai',
          'Southern Highlands',
          'Shoalhaven Coast',
          'Hastings River',
          'Perricoota',
        ],
      },
      {
        name: 'Victoria',
        alsoIn: ['South Eastern Australia'],
        places: [
          {
            name: 'Port Phillip',
            places: [
              { name: 'Yarra Valley', synonyms: ['Yarra'] },
              { name: 'Mornington Peninsula', synonyms: ['Mornington'] },
              'Geelong',
              'Macedon Ranges',
              'Sunbury',
            ],
          },
          {
            name: 'Central Victoria',
            places: [
              'Heathcote',
              'Bendigo',
              { name: 'Goulburn Valley', places: ['Nagambie Lakes'] },
              'Strathbogie Ranges',
              'Upper Goulburn',
            ],
          },
          {
            name: 'North East Victoria',
            places: ['Rutherglen', 'Glenrowan', 'King Valley', 'Beechworth', 'Alpine Valleys'],
          },
          { name: 'Western Victoria', places: ['Grampians', 'Pyrenees', 'Henty'] },
          'Gippsland',
          { name: 'Murray Darling', alsoIn: ['New South Wales'] },
          { name: 'Swan Hill', alsoIn: ['New South Wales'] },
        ],
      },
      {
        name: 'Tasmania',
        alsoIn: ['South Eastern Australia'],
        places: [
          'Tamar Valley',
          { name: 'Coal River Valley', synonyms: ['Coal River'] },
          'Pipers River',
          'Derwent Valley',
          'Huon Valley',
        ],
      },
      {
        name: 'Queensland',
        alsoIn: ['South Eastern Australia'],
        places: ['Granite Belt', 'South Burnett'],
      },
      {
        name: 'Western Australia',
        places: [
          {
            name: 'South West Australia',
            places: [
              { name: 'Margaret River', places: ['Wilyabrup'] },
              {
                name: 'Great Southern',
                places: ['Frankland River', 'Mount Barker', 'Porongurup', 'Albany'],
              },
              'Pemberton',
              'Geographe',
              'Manjimup',
              'Blackwood Valley',
            ],
          },
          { name: 'Swan District', places: ['Swan Valley'] },
          'Perth Hills',
        ],
      },
    ],
  },
  {
    name: 'New Zealand',
    synonyms: ['NZ', 'Aotearoa', 'Nouvelle-Zélande'],
    places: [
      { name: 'South Island', isUmbrellaZone: true },
      { name: 'North Island', isUmbrellaZone: true },
      {
        name: 'Marlborough',
        alsoIn: ['South Island'],
        places: [
          { name: 'Wairau Valley', synonyms: ['Wairau'] },
          { name: 'Awatere Valley', synonyms: ['Awatere'] },
          'Southern Valleys',
        ],
      },
      {
        name: 'Central Otago',
        synonyms: ['Otago'],
        alsoIn: ['South Island'],
        places: ['Bannockburn', 'Gibbston', 'Bendigo', 'Cromwell Basin', 'Wanaka', 'Alexandra'],
      },
      { name: 'Nelson', alsoIn: ['South Island'] },
      {
        name: 'Canterbury',
        alsoIn: ['South Island'],
        places: [
          { name: 'North Canterbury', places: [{ name: 'Waipara Valley', synonyms: ['Waipara'] }] },
        ],
      },
      { name: 'Waitaki Valley', synonyms: ['Waitaki'], alsoIn: ['South Island'] },
      {
        name: "Hawke's Bay",
        alsoIn: ['North Island'],
        places: ['Gimblett Gravels', { name: 'Bridge Pa Triangle', synonyms: ['Bridge Pa'] }],
      },
      { name: 'Wairarapa', alsoIn: ['North Island'], places: ['Martinborough', 'Gladstone'] },
      { name: 'Gisborne', alsoIn: ['North Island'] },
      {
        name: 'Auckland',
        alsoIn: ['North Island'],
        places: [{ name: 'Waiheke Island', synonyms: ['Waiheke'] }, 'Kumeu', 'Matakana'],
      },
      { name: 'Northland', alsoIn: ['North Island'] },
      { name: 'Waikato', alsoIn: ['North Island'] },
    ],
  },
];
