import { describe, expect, test } from 'vitest';
import { GRAPES } from '../names';
import { referenceKey, STYLES, type WineDetails } from '.';

const YEAR = 2026;

describe('the style of a bottle', () => {
  // prettier-ignore
  test.each<[string, WineDetails]>([
    ['chablis', { region: 'Chablis' }],
    ['chablis-cru', { region: 'Chablis 1er Cru Montmains' }],
    ['tuscan-sangiovese', { region: 'Toscana', grapes: ['Sangiovese'] }],
    ['bolgheri', { region: 'Toscana IGT', grapes: ['Sangiovese 20%, Cabernet Sauvignon 80%'] }],
    ['barossa-shiraz', { region: 'Barossa Valley', grapes: ['Syrah/Shiraz'] }],
    ['bordeaux-rouge', { region: 'Bordeaux', grapes: ['Merlot 60%, Cabernet Sauvignon 40%'] }],
    ['rioja-joven', { region: 'Rioja DOCa', grapes: ['Tempranillo'] }],
    ['rioja-reserva', { region: 'Rioja', type: 'red', name: 'Reserva' }],
    ['rioja-gran-reserva', { region: 'Rioja Alta', type: 'red', name: 'Gran Reserva' }],
    ['white-rioja', { region: 'Rioja', grapes: ['Viura'] }],
    ['white-rioja', { region: 'Rioja', name: 'Blanco' }],
    ['aged-white-rioja', { region: 'Rioja', type: 'white', name: 'Reserva' }],
    ['spanish-rosado', { region: 'Rioja', grapes: ['Garnacha'], name: 'Rosado' }],
    ['spanish-rosado', { region: 'Rioja', type: 'rosé' }],
    ['fruity-rose', { region: 'Bordeaux', type: 'rosé' }],
    ['northern-french-pinot', { region: 'Sancerre Rouge' }],
    ['southern-rhone-white', { region: 'Châteauneuf-du-Pape', type: 'white' }],
    ['cote-rotie', { region: 'Côte-Rôtie', grapes: ['Viognier', 'Syrah'] }],
    ['amarone', { region: 'Veneto', name: 'Amarone della Valpolicella Classico' }],
    ['vino-nobile', { country: 'Italy', name: 'Vino Nobile di Montepulciano' }],
    ['montepulciano-d-abruzzo', { country: 'Italy', name: 'Montepulciano' }],
    ['barbera', { region: 'Asti', grapes: ['Barbera'] }],
    ['alsace-riesling', { region: 'Alsace', name: 'Riesling Réserve' }],
    ['mosel-kabinett', { region: 'Mosel', grapes: ['Riesling'], abv: 8.5 }],
    ['mosel-trocken', { region: 'Mosel', grapes: ['Riesling'], abv: 12.5 }],
    ['riesling-spatlese', { region: 'Pfalz', grapes: ['Riesling'], name: 'Spaetlese' }],
    ['riesling-grosses-gewachs', { region: 'Pfalz', name: 'Riesling Spätlese trocken' }],
    ['german-dry-riesling', { region: 'Pfalz', name: 'Riesling Kabinett trocken' }],
    ['icewine', { region: 'Mosel', grapes: ['Riesling'], name: 'Eiswein' }],
    ['champagne', { region: 'Champagne', name: 'Brut Non-Vintage', vintage: null }],
    ['champagne', { region: 'Champagne', grapes: ['Pinot Noir'], name: 'Blanc de Noirs' }],
    ['vintage-champagne', { region: 'Champagne', vintage: 2015 }],
    ['rose-champagne', { region: 'Champagne', type: 'sparkling', colour: 'rosé' }],
    ['traditional-method-rose', { region: 'Cava', name: 'Rosado' }],
    ['traditional-method-rose', { region: 'Franciacorta', name: 'Rosé' }],
    ['loire-sparkling', { region: 'Vouvray', name: 'Brut' }],
    ['vouvray-moelleux', { region: 'Vouvray', name: 'Moelleux' }],
    ['south-australian-cabernet', { region: 'Barossa Valley', name: 'Cabernet Sauvignon' }],
    ['oregon-chardonnay', { region: 'Dundee Hills', name: 'Chardonnay' }],
    ['super-tuscan-sangiovese', { region: 'Toscana', grapes: ['Sangiovese', 'Merlot'], abv: 14.5 }],
    ['southern-french-rose', { region: 'Côtes du Rhône', name: 'Rosé' }],
    ['spanish-moscatel', { region: 'Jerez', name: 'Moscatel' }],
    ['santorini-vinsanto', { region: 'Santorini', name: 'Vinsanto' }],
    ['australian-tawny', { region: 'Barossa', name: 'Old Tawny', grapes: ['Shiraz'] }],
    ['jura-chardonnay', { region: 'Arbois', name: 'Savagnin Ouillé' }],
    ['vin-jaune', { region: 'Château-Chalon' }],
    ['muller-thurgau', { region: 'Rheinhessen', name: 'Liebfraumilch' }],
    ['dry-furmint', { region: 'Rust', country: 'Austria', grapes: ['Furmint'] }],
    ['amarone', { region: 'Valpolicella Classico', name: 'Amarone della Valpolicella' }],
    ['northern-french-pinot', { region: 'Coteaux Champenois', name: 'Rouge', vintage: 2018 }],
    ['beaujolais', { region: 'Mâcon', name: 'Rouge' }],
    ['swiss-chasselas', { region: 'Dézaley' }],
    ['etna-rosso', { region: 'Cirò', type: 'red' }],
    ['pays-d-oc-white', { country: 'France', grapes: ['Chardonnay'], abv: 13 }],
    ['oloroso', { region: 'Jerez', grapes: ['Palomino'], abv: 20 }],
    ['fruity-rose', { country: 'Portugal', name: 'Rosé' }],
    ['english-sparkling', { country: 'England', type: 'sparkling' }],
    ['prosecco', { country: 'Italy', type: 'sparkling' }],
    ['tokaji-aszu', { region: 'Tokaj', name: 'Aszú 5 Puttonyos' }],
    ['oloroso', { region: 'Jerez', name: 'Dry Oloroso' }],
    ['amontillado', { region: 'Jerez', name: 'Medium Dry Amontillado' }],
    ['pedro-ximenez', { region: 'Jerez', grapes: ['Pedro Ximénez'] }],
    ['lbv-port', { region: 'Douro', name: 'Late Bottled Vintage Port', vintage: 2018 }],
    ['aged-tawny-port', { region: 'Douro', name: '20 Year Old Tawny', type: 'sweet' }],
    ['vintage-port', { region: 'Porto', vintage: 2003 }],
    ['vintage-port', { region: 'Douro', type: 'fortified', name: 'Vintage', vintage: 2003 }],
    ['ruby-port', { region: 'Douro', type: 'fortified', colour: 'red' }],
    ['ruby-port', { region: 'Porto', abv: 22 }],
    ['white-port', { region: 'Porto', grapes: ['Malvasia Fina'] }],
    ['douro-red', { region: 'Douro', name: 'Colheita', grapes: ['Touriga Nacional'], vintage: 2018 }],
    ['orange-wine', { region: 'Kakheti', grapes: ['Rkatsiteli'], name: 'Qvevri' }],
    ['white-zinfandel', { region: 'California', grapes: ['White Zinfandel'] }],
  ])('is %s for %j', (expectedId, wine) => {
    expect(referenceKey(wine, YEAR)?.style.id).toBe(expectedId);
  });

  test.each<[string, WineDetails]>([
    ['saint-emilion', { region: 'Saint-Émilion', name: 'Château Cheval Blanc' }],
    ['left-bank-classed-growth', { region: 'Pauillac', name: 'Château La Rose' }],
    ['california-chardonnay', { region: 'Sonoma Coast', name: 'Red Barn Chardonnay' }],
  ])('is %s despite a colour word in the name of %j', (expectedId, wine) => {
    expect(referenceKey(wine, YEAR)?.style.id).toBe(expectedId);
  });

  test.each<[string, WineDetails]>([
    ['franciacorta', { region: 'Franciacorta', name: "Ca' del Bosco" }],
    ['mendoza-malbec', { region: 'Mendoza', name: 'Norton Malbec' }],
    ['niagara-chardonnay', { region: 'Okanagan Valley', name: 'Mission Hill Chardonnay' }],
    ['cote-rotie', { region: 'Côte-Rôtie', name: 'Vidal-Fleury' }],
  ])("is %s despite a grape's name in the producer of %j", (expectedId, wine) => {
    expect(referenceKey(wine, YEAR)?.style.id).toBe(expectedId);
  });

  test.each<[string, WineDetails]>([
    ['appellation', { region: 'Barolo' }],
    ['region', { region: 'Piemonte' }],
    ['country', { country: 'Italy' }],
    ['grape', { country: 'Mexico' }],
  ])('is matched by %s for a Nebbiolo of %j', (expectedLevel, origin) => {
    expect(referenceKey({ ...origin, grapes: ['Nebbiolo'] }, YEAR)?.matchedBy).toBe(expectedLevel);
  });

  test('is not a fine appellation for a wine of the whole country', () => {
    const style = referenceKey({ country: 'France', grapes: ['Merlot'], abv: 14 }, YEAR)?.style;
    expect(style?.id).toMatch(/pays-d-oc-red|bordeaux-rouge/);
  });

  test('is reported as approximate for a grape that only resembles it', () => {
    expect(referenceKey({ grapes: ['Refosco'] }, YEAR)).toMatchObject({
      style: { id: 'lagrein-teroldego' },
      isApproximate: true,
    });
  });

  test('is reported as approximate when the grape of a varietal region is assumed', () => {
    expect(referenceKey({ region: 'Napa Valley', type: 'red' }, YEAR)).toMatchObject({
      style: { id: 'napa-cabernet' },
      isApproximate: true,
    });
  });

  test('is not approximate for an appellation that implies its grape', () => {
    expect(referenceKey({ region: 'Chablis' }, YEAR)?.isApproximate).toBe(false);
  });

  test('exists for every known grape', () => {
    const grapesWithoutKey = GRAPES.filter(
      ({ name, colour }) =>
        !referenceKey({ grapes: [name], type: colour === 'white' ? 'white' : 'red' }, YEAR),
    );
    expect(grapesWithoutKey).toEqual([]);
  });

  test("is found again from each style's own details, in every one of its places", () => {
    const mismatches = STYLES.flatMap(
      ({ id, type, colour, country, places, grapes, labelWords, abv }) =>
        (places.length > 0 ? places : ['']).flatMap((region) => {
          const wine = {
            type,
            colour,
            country,
            region,
            grapes: grapes.slice(0, 1),
            name: labelWords[0],
            abv,
          };
          const actualId = referenceKey(wine, YEAR)?.style.id;
          return actualId === id ? [] : [`${id} in "${region}": ${actualId}`];
        }),
    );
    expect(mismatches).toEqual([]);
  });

  test.each<[string, WineDetails]>([
    ['an empty reveal', {}],
    [
      'unknown names',
      { grapes: ['Quuxberry'], country: 'Atlantis', region: 'Nowhere', type: 'red' },
    ],
    [
      'an unknown grape in a varietal region',
      { grapes: ['Quuxberry'], region: 'Mendoza', type: 'red' },
    ],
    ['a country alone', { country: 'France', type: 'red' }],
    ['a wine of unclear type', { region: 'Rioja' }],
    ['a red of white grapes', { grapes: ['Chardonnay'], type: 'red' }],
    ['a spirit', { grapes: ['Nebbiolo'], type: 'sweet', abv: 42 }],
  ])('is undefined for %s', (_, wine) => {
    expect(referenceKey(wine, YEAR)).toBeUndefined();
  });
});
