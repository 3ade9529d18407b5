import type { PlaceDetails } from './place-entry';

export const ITALY: PlaceDetails = {
  name: 'Italy',
  synonyms: ['Italia', 'Italie', 'Italien', "Vino d'Italia"],
  places: [
    {
      name: 'Piedmont',
      synonyms: ['Piemonte'],
      places: [
        {
          name: 'Langhe',
          places: [
            {
              name: 'Barolo',
              places: ['La Morra', "Serralunga d'Alba", "Monforte d'Alba", 'Castiglione Falletto'],
            },
            'Barbaresco',
            'Dogliani',
            "Diano d'Alba",
            "Barbera d'Alba",
            "Dolcetto d'Alba",
            { name: "Nebbiolo d'Alba", alsoIn: ['Roero'] },
          ],
        },
        { name: 'Roero', places: ['Roero Arneis'] },
        'Alta Langa',
        {
          name: 'Monferrato',
          places: [
            {
              name: 'Asti',
              synonyms: ['Asti Spumante'],
              places: ["Moscato d'Asti", { name: "Barbera d'Asti", places: ['Nizza'] }],
            },
            'Barbera del Monferrato',
            'Ruchè di Castagnole Monferrato',
            "Brachetto d'Acqui",
            'Ovada',
          ],
        },
        { name: 'Gavi', synonyms: ['Cortese di Gavi', 'Gavi di Gavi'] },
        'Colli Tortonesi',
        {
          name: 'Alto Piemonte',
          places: ['Gattinara', 'Ghemme', 'Lessona', 'Boca', 'Bramaterra', 'Colline Novaresi'],
        },
        'Carema',
        { name: 'Erbaluce di Caluso', synonyms: ['Caluso'] },
      ],
    },
    { name: 'Aosta Valley', synonyms: ["Valle d'Aosta", "Vallée d'Aoste"] },
    {
      name: 'Liguria',
      places: [
        'Cinque Terre',
        'Colli di Luni',
        'Riviera Ligure di Ponente',
        { name: 'Rossese di Dolceacqua', synonyms: ['Dolceacqua'] },
      ],
    },
    {
      name: 'Lombardy',
      synonyms: ['Lombardia'],
      places: [
        'Franciacorta',
        { name: 'Valtellina', places: ['Valtellina Superiore', 'Sforzato di Valtellina'] },
        'Oltrepò Pavese',
        { name: 'Lugana', alsoIn: ['Veneto'] },
        { name: 'Garda', alsoIn: ['Veneto'] },
        'Valtènesi',
        'Provincia di Pavia',
      ],
    },
    {
      name: 'Delle Venezie',
      synonyms: ['Venezie', 'Tre Venezie', 'Triveneto'],
      isUmbrellaZone: true,
    },
    {
      name: 'Trentino-Alto Adige',
      synonyms: ['Trentino-Südtirol'],
      places: [
        {
          name: 'Alto Adige',
          synonyms: ['Südtirol', 'South Tyrol'],
          places: [
            { name: 'Valle Isarco', synonyms: ['Eisacktal'] },
            { name: 'Terlano', synonyms: ['Terlan'] },
            'Santa Maddalena',
            { name: 'Lago di Caldaro', synonyms: ['Kalterersee'] },
          ],
        },
        {
          name: 'Trentino',
          alsoIn: ['Delle Venezie'],
          places: [{ name: 'Trento', synonyms: ['Trentodoc'] }, 'Teroldego Rotaliano'],
        },
        { name: 'Vigneti delle Dolomiti', synonyms: ['Dolomiti'] },
        { name: 'Valdadige', alsoIn: ['Veneto'] },
      ],
    },
    {
      name: 'Veneto',
      alsoIn: ['Delle Venezie'],
      places: [
        {
          name: 'Verona',
          synonyms: ['Veronese'],
          places: [
            {
              name: 'Valpolicella',
              places: [
                'Valpolicella Classico',
                {
                  name: 'Valpolicella Ripasso',
                  synonyms: ['Ripasso della Valpolicella', 'Ripasso'],
                },
                { name: 'Amarone della Valpolicella', synonyms: ['Amarone'] },
                'Recioto della Valpolicella',
              ],
            },
            { name: 'Soave', places: ['Soave Classico', 'Recioto di Soave'] },
            'Bardolino',
            { name: 'Custoza', synonyms: ['Bianco di Custoza'] },
          ],
        },
        {
          name: 'Prosecco',
          alsoIn: ['Friuli-Venezia Giulia'],
          places: [
            {
              name: 'Conegliano Valdobbiadene',
              synonyms: ['Valdobbiadene', 'Conegliano', 'Prosecco Superiore'],
              places: ['Cartizze'],
            },
            { name: 'Asolo Prosecco', synonyms: ['Asolo'] },
            { name: 'Prosecco di Treviso', synonyms: ['Treviso'] },
          ],
        },
        'Gambellara',
        'Breganze',
        'Colli Euganei',
        'Colli Berici',
        'Piave',
        'Lison-Pramaggiore',
        'Venezia',
        'Marca Trevigiana',
      ],
    },
    {
      name: 'Friuli-Venezia Giulia',
      synonyms: ['Friuli', 'Venezia Giulia'],
      alsoIn: ['Delle Venezie'],
      places: [
        { name: 'Collio', synonyms: ['Collio Goriziano'] },
        {
          name: 'Friuli Colli Orientali',
          synonyms: ['Colli Orientali del Friuli', 'Colli Orientali'],
        },
        { name: 'Friuli Grave', synonyms: ['Grave del Friuli'] },
        { name: 'Friuli Isonzo', synonyms: ['Isonzo'] },
        'Carso',
        'Ramandolo',
      ],
    },
    {
      name: 'Emilia-Romagna',
      places: [
        {
          name: 'Emilia',
          places: [
            'Lambrusco di Sorbara',
            'Lambrusco Grasparossa di Castelvetro',
            'Lambrusco Salamino di Santa Croce',
            'Reggiano',
            'Modena',
            'Colli Piacentini',
            'Colli Bolognesi',
          ],
        },
        { name: 'Romagna', places: ['Sangiovese di Romagna', 'Albana di Romagna', 'Rubicone'] },
      ],
    },
    {
      name: 'Tuscany',
      synonyms: ['Toscana', 'Toscano', 'Toscane', 'Toskana'],
      places: [
        {
          name: 'Chianti',
          places: [
            'Chianti Classico',
            { name: 'Chianti Rufina', synonyms: ['Rufina'] },
            { name: 'Chianti Colli Senesi', synonyms: ['Colli Senesi'] },
            'Chianti Colli Fiorentini',
          ],
        },
        {
          name: 'Montalcino',
          places: [
            { name: 'Brunello di Montalcino', synonyms: ['Brunello'] },
            'Rosso di Montalcino',
            "Sant'Antimo",
          ],
        },
        {
          name: 'Montepulciano',
          places: [
            { name: 'Vino Nobile di Montepulciano', synonyms: ['Vino Nobile'] },
            'Rosso di Montepulciano',
          ],
        },
        {
          name: 'Maremma',
          synonyms: ['Maremma Toscana'],
          places: [
            { name: 'Bolgheri', places: ['Bolgheri Sassicaia'] },
            'Morellino di Scansano',
            'Montecucco',
            'Suvereto',
            'Val di Cornia',
          ],
        },
        'Carmignano',
        { name: 'San Gimignano', places: ['Vernaccia di San Gimignano'] },
        'Cortona',
        'Pomino',
        'Orcia',
        'Elba',
        'Costa Toscana',
      ],
    },
    {
      name: 'Umbria',
      places: [
        { name: 'Orvieto', alsoIn: ['Lazio'] },
        {
          name: 'Montefalco',
          places: [{ name: 'Montefalco Sagrantino', synonyms: ['Sagrantino di Montefalco'] }],
        },
        'Torgiano',
      ],
    },
    {
      name: 'Marche',
      synonyms: ['Le Marche', 'Marches'],
      places: [
        { name: 'Verdicchio dei Castelli di Jesi', synonyms: ['Castelli di Jesi'] },
        { name: 'Verdicchio di Matelica', synonyms: ['Matelica'] },
        { name: 'Conero', synonyms: ['Rosso Conero'] },
        { name: 'Rosso Piceno', synonyms: ['Piceno'] },
        'Offida',
        "Lacrima di Morro d'Alba",
      ],
    },
    {
      name: 'Lazio',
      synonyms: ['Latium'],
      places: [
        { name: 'Castelli Romani', places: ['Frascati'] },
        'Cesanese del Piglio',
        'Est! Est!! Est!!! di Montefiascone',
        'Roma',
      ],
    },
    {
      name: 'Abruzzo',
      synonyms: ['Abruzzi'],
      places: [
        {
          name: "Montepulciano d'Abruzzo",
          synonyms: ['Montepulciano Abruzzo'],
          places: ['Colline Teramane'],
        },
        "Trebbiano d'Abruzzo",
        "Cerasuolo d'Abruzzo",
        'Terre di Chieti',
        'Colline Pescaresi',
      ],
    },
    { name: 'Molise', places: ['Biferno'] },
    {
      name: 'Campania',
      places: [
        { name: 'Irpinia', places: ['Taurasi', 'Fiano di Avellino', 'Greco di Tufo'] },
        {
          name: 'Sannio',
          synonyms: ['Beneventano'],
          places: ['Falanghina del Sannio', 'Aglianico del Taburno'],
        },
        { name: 'Vesuvio', synonyms: ['Lacryma Christi del Vesuvio'] },
        'Falerno del Massico',
        'Campi Flegrei',
        "Costa d'Amalfi",
        'Ischia',
      ],
    },
    { name: 'Basilicata', places: [{ name: 'Aglianico del Vulture', synonyms: ['Vulture'] }] },
    {
      name: 'Puglia',
      synonyms: ['Apulia', 'Apulien', 'Pouilles'],
      places: [
        {
          name: 'Salento',
          places: [
            'Salice Salentino',
            { name: 'Primitivo di Manduria', synonyms: ['Manduria'] },
            'Copertino',
            'Brindisi',
            'Squinzano',
          ],
        },
        'Castel del Monte',
        'Gioia del Colle',
        'Locorotondo',
        "Valle d'Itria",
        'Tarantino',
      ],
    },
    { name: 'Calabria', places: ['Cirò'] },
    {
      name: 'Sicily',
      synonyms: ['Sicilia', 'Terre Siciliane', 'Sicile', 'Sizilien'],
      places: [
        { name: 'Etna', synonyms: ['Mount Etna'] },
        { name: 'Vittoria', places: ['Cerasuolo di Vittoria'] },
        'Marsala',
        'Noto',
        'Menfi',
        'Faro',
        'Alcamo',
        'Contessa Entellina',
        { name: 'Pantelleria', places: ['Passito di Pantelleria'] },
        'Malvasia delle Lipari',
      ],
    },
    {
      name: 'Sardinia',
      synonyms: ['Sardegna', 'Isola dei Nuraghi'],
      places: [
        'Cannonau di Sardegna',
        'Vermentino di Sardegna',
        { name: 'Vermentino di Gallura', synonyms: ['Gallura'] },
        { name: 'Carignano del Sulcis', synonyms: ['Sulcis'] },
        'Vernaccia di Oristano',
        'Alghero',
      ],
    },
  ],
};
