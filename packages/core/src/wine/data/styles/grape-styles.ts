import type { WineColour } from '../../../grid';
import type { WineType } from '../../reveal';

/**
 * By style id, the grapes whose wine is marked as that style when its origin points to no other.
 * A grape that the style does not list only resembles it. A grape that is listed under styles of
 * several types does not tell the wine's type.
 */
// prettier-ignore
export const GRAPES_BY_FALLBACK_STYLE: Readonly<Record<string, readonly string[]>> = {
  // White grapes
  albarino: [
    'Albariño', 'Albarín Blanco', 'Caíño Blanco', 'Petite Arvine', 'Treixadura', 'Avesso', 'Lado',
  ],
  aligote: ['Aligoté', 'Arbane', 'Petit Meslier', 'Gouais Blanc', 'Elbling', 'Sacy'],
  'alsace-pinot-blanc': [
    'Pinot Blanc', 'Auxerrois', 'Neuburger', 'Souvignier Gris', 'Manzoni Bianco', 'Bronner',
  ],
  arinto: ['Arinto', 'Bical', 'Cerceal Branco', 'Sercial', 'Terrantez', 'Arinto dos Açores'],
  'bordeaux-blanc': [
    'Sémillon', 'Muscadelle', 'Merlot Blanc', 'Merwah', "Len de l'El", 'Ondenc', 'Mauzac',
    'Baroque',
  ],
  'cotes-de-gascogne': ['Colombard'],
  'douro-white': ['Viosinho', 'Rabigato', 'Códega do Larinho', 'Malvasia Fina', 'Fonte Cal'],
  'dry-furmint': ['Furmint', 'Hárslevelű', 'Juhfark', 'Kabar', 'Timorasso', 'Kéknyelű'],
  'dry-muscat': [
    'Muscat Blanc à Petits Grains', 'Muscat of Alexandria', 'Muscat Ottonel', 'Moscato Giallo',
    'Muscaris', 'Orange Muscat', 'Irsai Olivér', 'Cserszegi Fűszeres', 'Malvasia',
    'Malvasia di Candia Aromatica', 'Lorena', 'Morio-Muskat', 'Moscato Embrapa',
  ],
  encruzado: ['Encruzado'],
  'english-bacchus': [
    'Bacchus', 'Solaris', 'Scheurebe', 'Huxelrebe', 'Madeleine Angevine', 'Seyval Blanc',
    'Faberrebe', 'Phoenix',
  ],
  'etna-bianco': ['Carricante', 'Robola'],
  falanghina: [
    'Falanghina', 'Pecorino', 'Biancolella', 'Coda di Volpe', 'Bellone', 'Malagousia', 'Verdelho',
    'Trebbiano Spoletino', 'Forastera', 'Pallagrello Bianco', 'Kydonitsa', 'Thrapsathiri',
  ],
  fiano: ['Fiano', 'Vidiano', 'Pošip', 'Nascetta', 'Rotgipfler', 'Zierfandler', 'Amigne'],
  'franken-silvaner': ['Silvaner'],
  friulano: [
    'Friulano', 'Ribolla Gialla', 'Malvasia Istriana', 'Vitovska', 'Verduzzo', 'Žilavka', 'Zelen',
  ],
  gavi: [
    'Cortese', 'Erbaluce', 'Nosiola', 'Vespaiola', 'Verdiso', 'Passerina', 'Bianchetta Trevigiana',
    'Perera', 'Verdello',
  ],
  gewurztraminer: ['Gewürztraminer', 'Pálava', 'Traminette', 'Siegerrebe', 'Devín'],
  godello: ['Godello', 'Albillo Mayor', 'Albillo Real'],
  'greco-di-tufo': ['Greco', 'Greco Bianco', 'Albana', 'Grk', 'Mantonico'],
  'gruner-veltliner': ['Grüner Veltliner', 'Roter Veltliner'],
  'jura-chardonnay': ['Savagnin'],
  'jurancon-sec': ['Gros Manseng', 'Petit Manseng', 'Petit Courbu', 'Arrufiac'],
  moschofilero: ['Moschofilero', 'Fetească Regală', 'Fetească Albă', 'Királyleányka', 'Red Misket'],
  'muller-thurgau': [
    'Müller-Thurgau', 'Reichensteiner', 'Cayuga White', 'Vidal', 'Ortega', 'Optima', 'Schönburger',
  ],
  muscadet: ['Melon de Bourgogne', 'Folle Blanche', 'Koshu'],
  'neutral-white': [
    'Airén', 'Trebbiano Toscano', 'Trebbiano Romagnolo', 'Welschriesling', 'Rkatsiteli', 'Macabeo',
    'Cayetana Blanca', 'Merseguera', 'Palomino', 'Parellada', 'Pedro Giménez', 'Sultana', 'Roditis',
    'Savatiano', 'Vilana', 'Athiri', 'Aidani', 'Debina', 'Dimyat', 'Emir', 'Xynisteri', 'Obaideh',
    'Chinuri', 'Tsitska', 'Tsolikouri', 'Bombino Bianco', 'Nuragus', 'Arvesiniadu', 'Bianca',
    'Crouchen', 'Diagalves', 'Ezerjó', 'Gaidouria', 'Katsano', 'Ortrugo', 'Plyto', 'Prensal Blanc',
    'Zalema', 'Žlahtina', 'Frühroter Veltliner',
  ],
  'orvieto-frascati': [
    'Grechetto', 'Trebbiano Abruzzese', 'Malvasia di Candia', 'Malvasia del Lazio', 'Pignoletto',
  ],
  picpoul: ['Picpoul', 'Terret Blanc', 'Picardan'],
  'pinot-gris': ['Pinot Gris'],
  riesling: [
    'Riesling', 'Kerner', 'Ehrenfelser', 'Johanniter', 'Rieslaner', 'Vignoles', 'La Crescent',
  ],
  'roero-arneis': ['Arneis'],
  rueda: ['Verdejo'],
  'santorini-assyrtiko': ['Assyrtiko'],
  'sauvignon-blanc': ['Sauvignon Blanc', 'Sauvignon Gris', 'Cabernet Blanc'],
  'savoie-blanc': ['Jacquère', 'Altesse', 'Prié Blanc'],
  'sicilian-white': ['Grillo', 'Catarratto', 'Inzolia', 'Verdeca', 'Xarel·lo'],
  soave: ['Garganega', 'Mtsvane', 'Kisi', 'Khikhvi', 'Krakhuna', 'Voskehat'],
  'south-african-chenin': ['Chenin Blanc'],
  'southern-portuguese-white': [
    'Antão Vaz', 'Fernão Pires', 'Síria', 'Rabo de Ovelha', 'Jampal', 'Nasco',
  ],
  'southern-rhone-white': [
    'Grenache Blanc', 'Grenache Gris', 'Clairette', 'Bourboulenc', 'Marsanne', 'Roussanne',
  ],
  'sweet-moscato': ['Niagara', 'Goethe'],
  'swiss-chasselas': ['Chasselas'],
  torrontes: ['Torrontés'],
  txakoli: ['Hondarrabi Zuri'],
  'unoaked-chardonnay': ['Chardonnay', 'Narince', 'Chardonel'],
  verdicchio: ['Verdicchio', 'Maceratino'],
  vermentino: [
    'Vermentino', 'Bosco', 'Malvasía Volcánica', 'Albarola', 'Torbato', 'Dafni', 'Vijariego',
  ],
  vernaccia: ['Vernaccia di San Gimignano'],
  'vinho-verde': ['Loureiro', 'Azal'],
  viognier: ['Viognier'],
  'vouvray-sec': ['Romorantin'],
  'white-rioja': ['Tempranillo Blanco', 'Maturana Blanca'],

  // Black grapes
  'alentejo-red': ['Trincadeira', 'Moreto', 'Tinta Caiada'],
  'argentine-bonarda': ['Bonarda'],
  'bairrada-baga': ['Baga', 'Ramisco', 'Raboso', 'Tazzelenghe'],
  barbera: ['Barbera', 'Baco Noir', 'Frontenac', 'Maréchal Foch', 'Chambourcin', 'Marquette'],
  beaujolais: ['Gamay', 'Grolleau', 'Muscat Bailey A', 'Trepat', 'Espadeiro'],
  bierzo: [
    'Mencía', 'Brancellao', 'Caíño Tinto', 'Juan García', 'Prieto Picudo', 'Listán Negro', 'Rufete',
    'Areni',
  ],
  blaufrankisch: [
    'Blaufränkisch', 'Mondeuse', 'Persan', 'Schioppettino', 'Cornalin', 'Humagne Rouge', 'Fumin',
    'Blauer Wildbacher', 'Prokupac', 'Vespolina',
  ],
  bobal: ['Bobal'],
  'cabernet-franc': [
    'Cabernet Franc', 'Fer Servadou', 'Hondarrabi Beltza', 'Maturana Tinta', 'Duras',
  ],
  'cabernet-sauvignon': ['Cabernet Sauvignon', 'Cabernet Cortis', 'Ruby Cabernet', 'Roobernet'],
  'california-zinfandel': ['Zinfandel'],
  chianti: ['Sangiovese', 'Canaiolo', 'Mammolo', 'Foglia Tonda'],
  'chilean-carmenere': ['Carmenère'],
  'chilean-pais': ['País', 'Criolla Grande', 'Tinta Negra'],
  'cotes-du-rhone': [
    'Counoise', 'Muscardin', 'Vaccarèse', 'Terret Noir', 'Piquepoul Noir', 'Caladoc', 'Callet',
    'Manto Negro', 'Kotsifali',
  ],
  'dao-red': ['Alfrocheiro'],
  'dark-tannic-red': [
    'Petit Verdot', 'Alicante Bouschet', 'Marselan', 'Vranac', 'Plavac Mali', 'Ancellotta',
    'Arinarnoa', 'Egiodola', 'Babić', 'Boğazkere', 'Colorino', 'Graciano', 'Krasnostop Zolotovsky',
    'Mandilaria', 'Maratheftiko', 'Mavrotragano', 'Mavrud', 'Oseleta', 'Pignolo', 'Rubin',
    'Mavrodaphne', 'Abrusco', 'Alibernet', 'Cabernet Cubin', 'Cabernet Mitos', 'Diolinoir',
    'Pugnitello', 'Rubired', 'Casavecchia',
  ],
  dolcetto: ['Dolcetto', 'Croatina', 'Bonarda Piemontese', 'Uva Rara', 'Négrette', 'Abouriou'],
  dornfelder: [
    'Dornfelder', 'Regent', 'Rondo', 'Acolon', 'Domina', 'Cabernet Dorsa', 'Blauburger',
    'Dunkelfelder', 'Léon Millot', 'Lacrima',
  ],
  'douro-red': [
    'Touriga Nacional', 'Touriga Franca', 'Tinta Barroca', 'Tinto Cão', 'Tinta Francisca',
  ],
  'etna-rosso': [
    'Nerello Mascalese', 'Nerello Cappuccio', 'Gaglioppo', 'Liatiko', 'Limniona', 'Limnio',
    'Sumoll',
  ],
  frappato: ['Frappato', 'Ruchè', 'Pelaverga', 'Vernaccia Nera'],
  'juicy-red': [
    'Cinsault', 'Blauer Portugieser', 'Ciliegiolo', 'Kadarka', 'Aramon', 'Băbească Neagră', 'Mavro',
    'Monica', 'Moristel', 'Tibouren', 'Kalecik Karası', 'Bombino Nero', 'Braquet', 'Cornifesto',
    'Marufo', 'Mayolet', 'Pamid', 'Papaskarası', 'Petit Rouge', 'Tavkveri', 'Tinto Velasco',
  ],
  'jumilla-monastrell': ['Mourvèdre'],
  'jura-red': ['Poulsard', 'Trousseau', "Pineau d'Aunis", 'Grignolino'],
  kindzmarauli: ['Aleksandrouli', 'Mujuretuli'],
  'labrusca-red': ['Isabella', 'Concord', 'Ives', 'Catawba', 'Jacquez', 'Niagara Rosada'],
  'lagrein-teroldego': ['Lagrein', 'Teroldego', 'Marzemino', 'Refosco', 'Teran', 'Rebo', 'Enantio'],
  'langhe-nebbiolo': ['Nebbiolo', 'Freisa', 'Shiroka Melnishka'],
  'languedoc-red': ['Carignan'],
  'lisboa-setubal-red': ['Castelão'],
  'mendoza-malbec': ['Malbec'],
  merlot: ['Merlot', 'Fetească Neagră', 'Öküzgözü', 'Bouchalès'],
  'montepulciano-d-abruzzo': ['Montepulciano', 'Nero di Troia', 'Tintilia', 'Magliocco'],
  naoussa: ['Xinomavro'],
  nemea: ['Agiorgitiko', 'Negoska'],
  'nero-d-avola': ["Nero d'Avola", 'Perricone', 'Cesanese', 'Nocera', 'Pallagrello Nero'],
  'petite-sirah': ['Petite Sirah'],
  'pinot-noir': ['Pinot Noir', 'Pinot Meunier', 'Frühburgunder'],
  pinotage: ['Pinotage'],
  'salice-salentino': ['Negroamaro', 'Malvasia Nera', 'Susumaniello'],
  saperavi: ['Saperavi', 'Sousão', 'Norton', 'Amaral', 'Ojaleshi'],
  'spanish-garnacha': ['Grenache', 'Lladoner Pelut'],
  'spanish-tempranillo': ['Tempranillo'],
  sagrantino: ['Sagrantino'],
  syrah: ['Syrah'],
  taurasi: ['Aglianico'],
  'uruguay-tannat': ['Tannat'],
  valpolicella: [
    'Corvina', 'Corvinone', 'Rondinella', 'Molinara', 'Groppello', 'Piedirosso', 'Dindarella',
    'Negrara',
  ],
  schiava: ['Schiava'],
  zweigelt: ['Zweigelt', 'St. Laurent', 'Gamaret', 'Garanoir'],

  // Grapes that are mostly, or as often, made sparkling, sweet or fortified
  brachetto: ['Brachetto'],
  'fortified-red': ['Mavrodaphne'],
  'fortified-white': ['Muscat Blanc à Petits Grains', 'Muscat of Alexandria', 'Moscatel Roxo'],
  amontillado: ['Vernaccia di Oristano'],
  fino: ['Palomino'],
  icewine: ['Vidal'],
  lambrusco: [
    'Lambrusco', 'Lambrusco di Sorbara', 'Lambrusco Grasparossa', 'Lambrusco Maestri',
    'Lambrusco Salamino', 'Fortana', 'Lambrusco Marani', 'Malbo Gentile',
  ],
  'late-harvest-white': ['Picolit', 'Grasă de Cotnari', 'Kövérszőlő', 'Zéta'],
  'jurancon-moelleux': ['Petit Manseng'],
  'pedro-ximenez': ['Pedro Ximénez'],
  prosecco: ['Glera'],
  'sweet-red': ['Aleatico', 'Black Muscat', 'Moscato Rosa'],
  'sweet-sparkling-muscat': ['Muscat Blanc à Petits Grains'],
};

/** The style for a known grape that has no style of the wine's type and colour. */
export const DEFAULT_STYLE_IDS: Record<WineType, Partial<Record<WineColour, string>>> = {
  white: { white: 'neutral-white' },
  rosé: { rosé: 'fruity-rose' },
  red: { red: 'juicy-red' },
  sparkling: { white: 'tank-method-white', rosé: 'tank-method-rose', red: 'lambrusco' },
  sweet: { white: 'late-harvest-white', rosé: 'sweet-rose', red: 'sweet-red' },
  fortified: { white: 'fortified-white', rosé: 'rose-port', red: 'fortified-red' },
};
