import type { PlaceDetails } from './place-entry';

export const EASTERN_MEDITERRANEAN: readonly PlaceDetails[] = [
  {
    name: 'Greece',
    synonyms: ['Hellas', 'Ellada', 'Ελλάδα', 'Grèce'],
    places: [
      {
        name: 'Macedonia',
        synonyms: ['Makedonia'],
        places: [
          { name: 'Naoussa', synonyms: ['Naousa'] },
          { name: 'Amyndeon', synonyms: ['Amyntaio'] },
          'Goumenissa',
          'Drama',
          'Epanomi',
          'Pangeon',
          { name: 'Halkidiki', synonyms: ['Chalkidiki'], places: ['Slopes of Meliton'] },
          'Florina',
          'Imathia',
          'Kavala',
          'Mount Athos',
          'Thessaloniki',
        ],
      },
      {
        name: 'Thessaly',
        synonyms: ['Thessalia'],
        places: ['Rapsani', 'Tyrnavos', 'Krania', 'Meteora'],
      },
      { name: 'Epirus', places: ['Zitsa'] },
      {
        name: 'Central Greece',
        synonyms: ['Sterea Ellada', 'Continental Greece'],
        places: [{ name: 'Attica', synonyms: ['Attiki'] }, 'Evia', 'Atalanti Valley'],
      },
      {
        name: 'Peloponnese',
        synonyms: ['Peloponnisos', 'Peloponnesos'],
        places: [
          'Nemea',
          { name: 'Mantinia', synonyms: ['Mantineia'] },
          { name: 'Patras', synonyms: ['Patra'] },
          'Monemvasia',
          'Ilia',
          'Achaia',
          'Arcadia',
          { name: 'Corinthia', synonyms: ['Korinthia'] },
          'Laconia',
          'Messinia',
        ],
      },
      {
        name: 'Aegean Islands',
        synonyms: ['Aegean'],
        places: [
          { name: 'Cyclades', places: ['Santorini', 'Paros', 'Tinos'] },
          'Samos',
          { name: 'Lemnos', synonyms: ['Limnos'] },
          'Rhodes',
        ],
      },
      {
        name: 'Crete',
        synonyms: ['Kriti'],
        places: ['Peza', 'Sitia', 'Dafnes', 'Heraklion', 'Chania', 'Archanes'],
      },
      { name: 'Ionian Islands', places: [{ name: 'Cephalonia', synonyms: ['Kefalonia'] }] },
      { name: 'Thrace', synonyms: ['Thraki'] },
    ],
  },
  {
    name: 'Cyprus',
    places: [
      { name: 'Limassol', synonyms: ['Lemesos'], places: ['Commandaria'] },
      { name: 'Paphos', synonyms: ['Pafos'] },
    ],
  },
  {
    name: 'Turkey',
    synonyms: ['Türkiye'],
    places: [
      { name: 'Thrace', synonyms: ['Trakya'] },
      { name: 'Turkish Aegean', synonyms: ['Aegean', 'Ege'] },
      {
        name: 'Anatolia',
        places: [{ name: 'Cappadocia', synonyms: ['Kapadokya'] }, 'Elazığ', 'Diyarbakır', 'Ankara'],
      },
    ],
  },
  {
    name: 'Lebanon',
    synonyms: ['Liban'],
    places: [{ name: 'Bekaa Valley', synonyms: ['Bekaa', 'Beqaa'] }, 'Batroun', 'Mount Lebanon'],
  },
  {
    name: 'Israel',
    places: [
      { name: 'Galilee', synonyms: ['Galil'], places: ['Upper Galilee', 'Golan Heights'] },
      { name: 'Judean Hills', synonyms: ['Judaean Hills'] },
      'Shomron',
      'Samson',
      'Negev',
    ],
  },
  { name: 'Syria' },
  { name: 'Jordan' },
  { name: 'Malta', places: ['Gozo'] },
];
