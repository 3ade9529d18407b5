import type { PlaceDetails } from './place-entry';

export const AFRICA: readonly PlaceDetails[] = [
  {
    name: 'South Africa',
    synonyms: ['Suid-Afrika', 'RSA', 'Afrique du Sud'],
    places: [
      {
        name: 'Western Cape',
        places: [
          {
            name: 'Coastal Region',
            places: [
              {
                name: 'Stellenbosch',
                places: [
                  'Simonsberg-Stellenbosch',
                  { name: 'Jonkershoek Valley', synonyms: ['Jonkershoek'] },
                  'Banghoek',
                  'Bottelary',
                  'Polkadraai Hills',
                  'Helderberg',
                  'Devon Valley',
                ],
              },
              { name: 'Paarl', places: ['Simonsberg-Paarl', 'Voor-Paardeberg'] },
              'Franschhoek',
              { name: 'Swartland', places: ['Riebeekberg', 'Malmesbury'] },
              { name: 'Cape Town', places: ['Constantia', 'Durbanville'] },
              'Darling',
              'Tulbagh',
              'Wellington',
            ],
          },
          {
            name: 'Cape South Coast',
            places: [
              {
                name: 'Walker Bay',
                places: [
                  {
                    name: 'Hemel-en-Aarde',
                    places: [
                      'Hemel-en-Aarde Valley',
                      'Upper Hemel-en-Aarde Valley',
                      'Hemel-en-Aarde Ridge',
                    ],
                  },
                  'Bot River',
                ],
              },
              'Elgin',
              { name: 'Cape Agulhas', places: ['Elim'] },
              'Overberg',
              'Plettenberg Bay',
              'Swellendam',
            ],
          },
          {
            name: 'Breede River Valley',
            synonyms: ['Breede River'],
            places: ['Robertson', 'Worcester', 'Breedekloof'],
          },
          {
            name: 'Olifants River',
            places: [
              { name: 'Citrusdal Mountain', places: ['Piekenierskloof'] },
              'Lutzville Valley',
            ],
          },
          { name: 'Klein Karoo', places: ['Calitzdorp'] },
          'Cederberg',
          'Ceres Plateau',
        ],
      },
      { name: 'Northern Cape', places: ['Orange River'] },
    ],
  },
  {
    name: 'Morocco',
    synonyms: ['Maroc'],
    places: [{ name: 'Meknès', places: ['Guerrouane', "Coteaux de l'Atlas"] }, 'Zenata'],
  },
  { name: 'Tunisia', synonyms: ['Tunisie'], places: ['Mornag'] },
  { name: 'Algeria', synonyms: ['Algérie'], places: ['Coteaux de Mascara'] },
];
