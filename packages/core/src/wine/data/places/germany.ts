import type { PlaceDetails } from './place-entry';

export const GERMANY: PlaceDetails = {
  name: 'Germany',
  synonyms: ['Deutschland', 'Allemagne', 'Alemania', 'Germania'],
  places: [
    {
      name: 'Mosel',
      synonyms: ['Moselle', 'Mosel-Saar-Ruwer'],
      places: [
        {
          name: 'Mittelmosel',
          synonyms: ['Middle Mosel'],
          places: [
            { name: 'Bernkastel', synonyms: ['Bernkastel-Kues', 'Bernkasteler'] },
            { name: 'Piesport', synonyms: ['Piesporter'] },
            { name: 'Wehlen', synonyms: ['Wehlener'] },
            { name: 'Graach', synonyms: ['Graacher'] },
            { name: 'Ürzig', synonyms: ['Ürziger'] },
            { name: 'Erden', synonyms: ['Erdener'] },
            { name: 'Brauneberg', synonyms: ['Brauneberger'] },
            { name: 'Zeltingen', synonyms: ['Zeltinger'] },
            { name: 'Trittenheim', synonyms: ['Trittenheimer'] },
            'Leiwen',
            'Lieser',
            'Traben-Trarbach',
          ],
        },
        {
          name: 'Saar',
          places: [
            {
              name: 'Wiltingen',
              places: [{ name: 'Scharzhofberg', synonyms: ['Scharzhofberger'] }],
            },
            { name: 'Ockfen', synonyms: ['Ockfener'] },
            'Saarburg',
            'Kanzem',
          ],
        },
        'Ruwer',
        { name: 'Terrassenmosel', places: ['Winningen', 'Zell'] },
      ],
    },
    {
      name: 'Rheingau',
      places: [
        { name: 'Rüdesheim', synonyms: ['Rüdesheimer'] },
        { name: 'Johannisberg', synonyms: ['Schloss Johannisberg'] },
        { name: 'Hochheim', synonyms: ['Hochheimer'] },
        'Assmannshausen',
        { name: 'Kiedrich', synonyms: ['Kiedricher'] },
        'Erbach',
        'Oestrich',
        'Rauenthal',
        'Geisenheim',
        'Hattenheim',
        'Eltville',
        'Winkel',
        'Lorch',
      ],
    },
    {
      name: 'Rheinhessen',
      places: [
        { name: 'Nierstein', synonyms: ['Niersteiner'] },
        'Nackenheim',
        'Oppenheim',
        'Westhofen',
      ],
    },
    {
      name: 'Pfalz',
      synonyms: ['Palatinate', 'Rheinpfalz'],
      places: [
        {
          name: 'Mittelhaardt',
          places: [
            { name: 'Forst', synonyms: ['Forster'] },
            { name: 'Deidesheim', synonyms: ['Deidesheimer'] },
            'Wachenheim',
            'Ruppertsberg',
            'Kallstadt',
            'Bad Dürkheim',
          ],
        },
        'Südliche Weinstrasse',
      ],
    },
    {
      name: 'Nahe',
      places: ['Schlossböckelheim', 'Niederhausen', 'Bad Kreuznach', 'Monzingen', 'Norheim'],
    },
    {
      name: 'Baden',
      places: ['Kaiserstuhl', 'Ortenau', 'Markgräflerland', 'Breisgau', 'Tuniberg'],
    },
    {
      name: 'Franken',
      synonyms: ['Franconia'],
      places: [{ name: 'Würzburg', synonyms: ['Würzburger'] }, 'Iphofen', 'Escherndorf'],
    },
    'Württemberg',
    'Ahr',
    'Mittelrhein',
    'Saale-Unstrut',
    { name: 'Sachsen', synonyms: ['Saxony'] },
    'Hessische Bergstrasse',
  ],
};
