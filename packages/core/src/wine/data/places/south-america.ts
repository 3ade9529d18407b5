import type { PlaceDetails } from './place-entry';

export const SOUTH_AMERICA: readonly PlaceDetails[] = [
  {
    name: 'Chile',
    synonyms: ['Chili'],
    places: [
      {
        name: 'Central Valley',
        synonyms: ['Valle Central'],
        places: [
          {
            name: 'Maipo Valley',
            synonyms: ['Maipo', 'Valle del Maipo'],
            places: [
              {
                name: 'Alto Maipo',
                synonyms: ['Maipo Andes', 'Maipo Alto'],
                places: ['Puente Alto', 'Pirque'],
              },
              'Isla de Maipo',
            ],
          },
          {
            name: 'Rapel Valley',
            synonyms: ['Rapel', 'Valle del Rapel'],
            places: [
              {
                name: 'Cachapoal Valley',
                synonyms: ['Cachapoal', 'Valle del Cachapoal'],
                places: ['Peumo'],
              },
              {
                name: 'Colchagua Valley',
                synonyms: ['Colchagua', 'Valle de Colchagua'],
                places: ['Apalta', 'Marchigüe', 'Los Lingues', 'Lolol'],
              },
            ],
          },
          {
            name: 'Curicó Valley',
            synonyms: ['Curicó', 'Valle de Curicó'],
            places: [{ name: 'Lontué Valley', synonyms: ['Lontué'] }],
          },
          {
            name: 'Maule Valley',
            synonyms: ['Maule', 'Valle del Maule'],
            places: ['Cauquenes', { name: 'Loncomilla Valley', synonyms: ['Loncomilla'] }],
          },
        ],
      },
      {
        name: 'Aconcagua',
        places: [
          {
            name: 'Aconcagua Valley',
            synonyms: ['Valle de Aconcagua'],
            places: ['Aconcagua Costa'],
          },
          { name: 'Casablanca Valley', synonyms: ['Casablanca', 'Valle de Casablanca'] },
          {
            name: 'San Antonio Valley',
            synonyms: ['San Antonio', 'Valle de San Antonio'],
            places: [{ name: 'Leyda Valley', synonyms: ['Leyda', 'Valle de Leyda'] }, 'Lo Abarca'],
          },
        ],
      },
      {
        name: 'Coquimbo',
        places: [
          { name: 'Elqui Valley', synonyms: ['Elqui'] },
          { name: 'Limarí Valley', synonyms: ['Limarí'] },
          { name: 'Choapa Valley', synonyms: ['Choapa'] },
        ],
      },
      {
        name: 'Southern Chile',
        synonyms: ['Región del Sur'],
        places: [
          { name: 'Itata Valley', synonyms: ['Itata'] },
          { name: 'Bío Bío Valley', synonyms: ['Bío Bío'] },
          { name: 'Malleco Valley', synonyms: ['Malleco'] },
          { name: 'Osorno Valley', synonyms: ['Osorno'] },
          { name: 'Cautín Valley', synonyms: ['Cautín'] },
        ],
      },
      {
        name: 'Atacama',
        places: [
          { name: 'Huasco Valley', synonyms: ['Huasco'] },
          { name: 'Copiapó Valley', synonyms: ['Copiapó'] },
        ],
      },
    ],
  },
  {
    name: 'Argentina',
    synonyms: ['Argentine', 'Argentinien'],
    places: [
      {
        name: 'Mendoza',
        alsoIn: ['Cuyo'],
        places: [
          {
            name: 'Luján de Cuyo',
            synonyms: ['Luján'],
            places: ['Agrelo', 'Vistalba', 'Las Compuertas', 'Perdriel', 'Ugarteche'],
          },
          { name: 'Maipú', places: ['Lunlunta', 'Barrancas'] },
          {
            name: 'Uco Valley',
            synonyms: ['Uco', 'Valle de Uco'],
            places: [
              { name: 'Tupungato', places: ['Gualtallary'] },
              { name: 'Tunuyán', places: ['Vista Flores', 'Los Chacayes'] },
              {
                name: 'San Carlos',
                places: [{ name: 'Paraje Altamira', synonyms: ['Altamira'] }, 'La Consulta'],
              },
            ],
          },
          'San Rafael',
          'East Mendoza',
        ],
      },
      {
        name: 'San Juan',
        alsoIn: ['Cuyo'],
        places: [
          { name: 'Pedernal Valley', synonyms: ['Pedernal'] },
          { name: 'Tulum Valley', synonyms: ['Tulum'] },
          { name: 'Calingasta Valley', synonyms: ['Calingasta'] },
          { name: 'Zonda Valley', synonyms: ['Zonda'] },
        ],
      },
      {
        name: 'La Rioja',
        alsoIn: ['Cuyo'],
        places: [{ name: 'Famatina Valley', synonyms: ['Famatina'] }],
      },
      {
        name: 'Salta',
        places: [
          // The valley reaches into Catamarca and Tucumán, but the places below are all in Salta.
          {
            name: 'Calchaquí Valley',
            synonyms: ['Calchaquí', 'Valles Calchaquíes', 'Calchaquí Valleys'],
            places: ['Cafayate', 'Molinos'],
          },
        ],
      },
      'Catamarca',
      'Tucumán',
      'Jujuy',
      {
        name: 'Patagonia',
        places: [
          'Río Negro',
          { name: 'Neuquén', places: ['San Patricio del Chañar'] },
          'Chubut',
          'La Pampa',
        ],
      },
      'Buenos Aires',
      { name: 'Cuyo', isUmbrellaZone: true },
      'Córdoba',
      'Entre Ríos',
    ],
  },
  {
    name: 'Brazil',
    synonyms: ['Brasil'],
    places: [
      {
        name: 'Rio Grande do Sul',
        places: [
          {
            name: 'Serra Gaúcha',
            places: [
              'Vale dos Vinhedos',
              { name: 'Pinto Bandeira', synonyms: ['Altos de Pinto Bandeira'] },
              { name: 'Altos Montes', places: ['Flores da Cunha'] },
              { name: 'Monte Belo', synonyms: ['Monte Belo do Sul'] },
              'Farroupilha',
              'Garibaldi',
              'Bento Gonçalves',
              'Caxias do Sul',
            ],
          },
          { name: 'Campanha Gaúcha', synonyms: ['Campanha'] },
          { name: 'Serra do Sudeste', places: ['Encruzilhada do Sul'] },
          'Campos de Cima da Serra',
          'Alto Uruguai',
        ],
      },
      {
        name: 'Santa Catarina',
        places: [
          {
            name: 'Planalto Catarinense',
            synonyms: ['Serra Catarinense'],
            places: ['São Joaquim'],
          },
          'Vales da Uva Goethe',
          'Vale do Rio do Peixe',
        ],
      },
      {
        name: 'Vale do São Francisco',
        synonyms: ['São Francisco Valley'],
        alsoIn: ['Bahia', 'Pernambuco'],
      },
      'Paraná',
      'Minas Gerais',
      {
        name: 'São Paulo',
        places: ['São Roque', 'Serra Negra', 'Jundiaí', 'Espírito Santo do Pinhal'],
      },
      { name: 'Serra da Mantiqueira', alsoIn: ['Minas Gerais', 'São Paulo'] },
      { name: 'Bahia', places: ['Chapada Diamantina'] },
      'Pernambuco',
      'Goiás',
    ],
  },
  {
    name: 'Uruguay',
    places: [
      { name: 'Canelones', places: ['Juanicó', 'Progreso', 'Las Violetas', 'Atlántida'] },
      'Montevideo',
      { name: 'Maldonado', places: ['Garzón'] },
      { name: 'Colonia', places: ['Carmelo'] },
      { name: 'Rivera', places: ['Cerro Chapeu'] },
      'San José',
      'Salto',
      'Durazno',
      'Paysandú',
    ],
  },
  { name: 'Peru', places: ['Ica'] },
  { name: 'Bolivia', places: ['Tarija'] },
];
