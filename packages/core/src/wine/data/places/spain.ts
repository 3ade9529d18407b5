import type { PlaceDetails } from './place-entry';

export const SPAIN: PlaceDetails = {
  name: 'Spain',
  synonyms: ['España', 'Espagne', 'Spanien', 'Spagna', 'Espanha'],
  places: [
    {
      name: 'Rioja',
      synonyms: ['La Rioja'],
      places: [
        'Rioja Alta',
        { name: 'Rioja Alavesa', alsoIn: ['Basque Country'] },
        { name: 'Rioja Oriental', synonyms: ['Rioja Baja'] },
      ],
    },
    { name: 'Navarra', synonyms: ['Navarre'] },
    {
      name: 'Aragón',
      places: ['Calatayud', 'Campo de Borja', 'Cariñena', 'Somontano', 'Bajo Aragón', 'Valdejalón'],
    },
    {
      name: 'Basque Country',
      synonyms: ['País Vasco', 'Euskadi'],
      places: [
        {
          name: 'Txakoli',
          synonyms: ['Chacolí'],
          places: ['Getariako Txakolina', 'Bizkaiko Txakolina', 'Arabako Txakolina'],
        },
      ],
    },
    {
      name: 'Catalonia',
      synonyms: ['Catalunya', 'Cataluña'],
      places: [
        {
          name: 'Penedès',
          places: [
            // Cava may be made in several regions, but nearly all of it comes from Penedès.
            'Cava',
            'Corpinnat',
          ],
        },
        { name: 'Priorat', synonyms: ['Priorato'] },
        'Montsant',
        'Terra Alta',
        'Costers del Segre',
        'Conca de Barberà',
        'Empordà',
        'Alella',
        'Tarragona',
        'Pla de Bages',
      ],
    },
    {
      name: 'Castilla y León',
      synonyms: ['Castile and León', 'Castilla León'],
      places: [
        'Ribera del Duero',
        'Toro',
        'Rueda',
        'Bierzo',
        'Cigales',
        'Arribes',
        'Arlanza',
        'Tierra de León',
        'Sardón de Duero',
        'Cebreros',
        'Sierra de Salamanca',
        'Tierra del Vino de Zamora',
        'Valles de Benavente',
      ],
    },
    {
      name: 'Galicia',
      places: [
        { name: 'Rías Baixas', places: ['Val do Salnés', 'O Rosal', 'Condado do Tea'] },
        'Ribeiro',
        'Ribeira Sacra',
        'Valdeorras',
        'Monterrei',
      ],
    },
    {
      name: 'Castilla-La Mancha',
      synonyms: ['Castilla', 'Tierra de Castilla', 'Castile-La Mancha'],
      places: [
        'La Mancha',
        'Valdepeñas',
        'Manchuela',
        'Almansa',
        'Méntrida',
        'Uclés',
        'Ribera del Júcar',
        'Dominio de Valdepusa',
      ],
    },
    { name: 'Madrid', synonyms: ['Vinos de Madrid'] },
    { name: 'Sierra de Gredos', synonyms: ['Gredos'] },
    { name: 'Valencia', synonyms: ['Comunidad Valenciana'], places: ['Utiel-Requena', 'Alicante'] },
    {
      name: 'Murcia',
      places: [{ name: 'Jumilla', alsoIn: ['Castilla-La Mancha'] }, 'Yecla', 'Bullas'],
    },
    { name: 'Extremadura', places: ['Ribera del Guadiana'] },
    {
      name: 'Andalusia',
      synonyms: ['Andalucía'],
      places: [
        {
          name: 'Jerez',
          synonyms: ['Sherry', 'Jerez-Xérès-Sherry', 'Xérès', 'Jerez de la Frontera'],
          places: [
            { name: 'Sanlúcar de Barrameda', synonyms: ['Manzanilla', 'Sanlúcar'] },
            'El Puerto de Santa María',
          ],
        },
        { name: 'Montilla-Moriles', synonyms: ['Montilla'] },
        { name: 'Málaga', places: ['Sierras de Málaga'] },
        'Condado de Huelva',
        'Cádiz',
        'Granada',
      ],
    },
    {
      name: 'Balearic Islands',
      synonyms: ['Islas Baleares', 'Illes Balears'],
      places: [
        { name: 'Mallorca', synonyms: ['Majorca'], places: ['Binissalem', 'Pla i Llevant'] },
        'Ibiza',
        'Menorca',
      ],
    },
    {
      name: 'Canary Islands',
      synonyms: ['Islas Canarias', 'Canarias'],
      places: [
        {
          name: 'Tenerife',
          places: [
            'Valle de la Orotava',
            'Tacoronte-Acentejo',
            'Ycoden-Daute-Isora',
            'Abona',
            'Valle de Güímar',
          ],
        },
        'Lanzarote',
        'La Palma',
        'Gran Canaria',
      ],
    },
    { name: 'Asturias', places: ['Cangas'] },
  ],
};
