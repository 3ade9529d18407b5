import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { MAX_DECK_BYTES, MAX_DECK_CARD_COUNT, readDeck } from '../..';

/** Each card as "front → back", then each problem as "line kind". */
function summariseDeck(text, existingCards) {
  const { cards, problems } = readDeck(text, existingCards);
  return [
    ...cards.map(({ front, back }) => `${front} → ${back}`),
    ...problems.map(({ line, kind }) => `${line} ${kind}`),
  ];
}

function testDecks(cases) {
  test.each(cases)('%s', (_name, text, expected) => expect(summariseDeck(text)).toEqual(expected));
}

const TWO_CARDS = ['Fino → dry', 'Port → sweet'];

test('a card has only a front and a back', () => {
  expect(readDeck('Fino,dry')).toStrictEqual({
    cards: [{ front: 'Fino', back: 'dry' }],
    problems: [],
  });
});

describe('the same two cards', () => {
  test.each([
    ['commas', 'Fino,dry\nPort,sweet\n'],
    ['tabs', 'Fino\tdry\nPort\tsweet'],
    ['semicolons', 'Fino;dry\nPort;sweet'],
    ['pipes', 'Fino | dry\nPort | sweet'],
    ['hyphens', 'Fino - dry\nPort - sweet'],
    ['spaces before quotes', '"Fino", "dry"\n"Port", "sweet"'],
    ['mixed line endings', '\rFino,dry\r\nPort,sweet\n'],
    ['a byte-order mark before a quote', '\uFEFF"Fino",dry\nPort,sweet'],
    ['a sep= line', '\uFEFFsep=;\r\nFino;dry\r\nPort;sweet'],
    ['a header', 'Question,Answer\nFino,dry\nPort,sweet'],
    ['a header in another order', 'ID,BACK,Tags,Front \n7,dry,spain,Fino\n9,sweet,,Port'],
    ['a German header', 'Vorderseite;Rückseite\nFino;dry\nPort;sweet'],
    ['empty rows and columns', ',,,,\n,Fino,,dry,\n\n,Port,,sweet,'],
    ['trailing semicolons', 'Fino;dry;\nPort;sweet;'],
    ['row numbers', '1,Fino,dry\n2,Port,sweet'],
    ['semicolons between tabbed cards', 'Fino\tdry;Port\tsweet;'],
    ['semicolons between comma cards', 'Fino,dry;Port,sweet'],
    ["Anki's separator by name", '#separator:Colon\nFino:dry\nPort:sweet'],
    ['an Anki file saved by a spreadsheet', '#separator:tab;\n#html:true;\nFino;dry\nPort;sweet'],
    ["Anki's literal separator", '#separator:|\n#deck:Wine\nFino|dry\nPort|sweet'],
    ["Anki's column names", '#separator:comma\n#columns:Back,Front\ndry,Fino\nsweet,Port'],
    [
      "Anki's metadata columns",
      '#separator:tab\n#html:true\n#guid column:1\n#notetype column:2\n#deck column:3\n#tags column:6\n' +
        '"#x;,1"\tBasic\tWine::Spain\tFino\tdry\tsherry\nb7<a>\tBasic\tWine\tPort\tsweet\t',
    ],
  ])('with %s', (_name, text) => expect(summariseDeck(text)).toEqual(TWO_CARDS));
});

describe('punctuation inside a side', () => {
  testDecks([
    ['a colon in a comma file', 'Fino: style,dry: pale', ['Fino: style → dry: pale']],
    ['semicolons in a comma file', 'Fino,dry; pale; salty', ['Fino → dry; pale; salty']],
    [
      'a list in a comma file',
      'Fino,dry;pale\nPort,red;sweet',
      ['Fino → dry;pale', 'Port → red;sweet'],
    ],
    ['decimal commas', 'Rioja;13,5\nMosel;8,5', ['Rioja → 13,5', 'Mosel → 8,5']],
    ['commas on both sides', 'Rioja, Spain;13,5 to 14,5', ['Rioja, Spain → 13,5 to 14,5']],
    ['commas in a tab file', 'GSM\tGrenache,Syrah,Mourvèdre', ['GSM → Grenache,Syrah,Mourvèdre']],
    [
      'unquoted commas',
      'Fino, Jerez,dry, pale\nPort,sweet',
      ['Fino, Jerez → dry, pale', 'Port → sweet'],
    ],
    ['a space after every comma', 'Port, sweet, red', ['Port → sweet, red']],
    ['an unquoted quotation', '"Noble rot" is\tbotrytis', ['"Noble rot" is → botrytis']],
    ['an inch mark', 'Cork\t2" long\nPort\tsweet', ['Cork → 2" long', 'Port → sweet']],
    ['doubled quotes', '"Say ""brut""",dry', ['Say "brut" → dry']],
    ['a line break in quotes', 'Fino,"dry\r\n\r\npale, salty"', ['Fino → dry\n\npale, salty']],
    ['a leading # outside Anki', '#1 white grape,Airén', ['#1 white grape → Airén']],
    ['comparison signs', 'Brut,<12 g/L & >0', ['Brut → <12 g/L & >0']],
  ]);
});

describe('Anki and Brainscape', () => {
  testDecks([
    [
      'HTML',
      '#html:true\n<b>Fino</b>\t<div>dry</div><div>pale<br>salty</div>',
      ['Fino → dry\npale\nsalty'],
    ],
    [
      'entities',
      '#html:true\nRh&ocirc;ne&nbsp;&#233;&#xE8;\t&lt;b&gt; &amp;lt;',
      ['Rhône éè → <b> &lt;'],
    ],
    ['undeclared HTML', 'Fino\t"<span style=""color: red;"">dry</span>"', ['Fino → dry']],
    ['HTML turned off', '#html:false\nBold\t<b>', ['Bold → <b>']],
    ['a picture alone', '#html:true\n<img src="a.jpg">\tRioja', ['2 unusable']],
    ['a sound beside text', 'Fino[sound:a.mp3]\tdry', ['Fino → dry', '1 partial']],
    ['a comment', '#separator:comma\n# Sherry, Port\nFino,dry', ['Fino → dry', '2 unusable']],
    [
      'cloze deletions',
      '#separator:tab\n#tags column:3\n{{c1::Fino}} ages under {{c2::flor::yeast}}\t\tsherry',
      ['[…] ages under flor → Fino', 'Fino ages under [yeast] → flor'],
    ],
    [
      'nested cloze deletions',
      '{{c1::Pinot {{c2::Noir}}}} is red\tBurgundy',
      ['[…] is red → Pinot Noir\n\nBurgundy', 'Pinot […] is red → Noir\n\nBurgundy'],
    ],
    [
      "Brainscape's parts",
      'Q. Prompt,Q. Body,Q. Clarifier,A. Body,A. Footnote\nDescribe,Fino,,dry,Serve cold',
      ['Describe\n\nFino → dry\n\nServe cold'],
    ],
  ]);
});

describe('problems', () => {
  testDecks([
    [
      'rows of uneven length',
      'Fino,dry\nCava\nPort,sweet,red\n,pale',
      [...TWO_CARDS, '2 unusable', '3 partial', '4 unusable'],
    ],
    ['a cell beyond the header', 'Front,Back\nRioja,13,5', ['Rioja → 13', '2 partial']],
    ['an unclosed quote', 'Fino,dry\nCava,"brut\nPort,sweet', [...TWO_CARDS, '2 unusable']],
    [
      'an unclosed quote before quoted rows',
      '"Cava,brut\n"Fino","dry"\nPort,"sweet"',
      [...TWO_CARDS, '1 unusable'],
    ],
    [
      'a line after directives, blanks and a line break',
      'sep=,\n\nFino,"dry\npale"\nCava,',
      ['Fino → dry\npale', '5 unusable'],
    ],
    ['a title', 'My deck,,\n,Fino,dry\n,Port,sweet', [...TWO_CARDS, '1 unusable']],
    [
      'a title above a header',
      'Wine, 2027\n\nTerm,Definition\nFino,dry\nPort,sweet',
      [...TWO_CARDS, '1 unusable'],
    ],
    [
      'a repeated header',
      'Front,Back\nFino,dry\nFront,Back\nPort,sweet',
      [...TWO_CARDS, '3 unusable'],
    ],
    [
      'a duplicate',
      'Fino,dry\n FINO ,Dry\nFino,pale',
      ['Fino → dry', 'Fino → pale', '2 duplicate'],
    ],
    ['garbled accents', 'RhÃ´ne,Syrah\nDÃO,red', ['DÃO → red', '1 unusable']],
    ['a side that is too long', `Fino,${'a'.repeat(2001)}`, ['1 unusable']],
    ['an empty file', ' \n', []],
  ]);

  test('a card that the student has is a duplicate', () => {
    const existingCards = [{ front: 'fino', back: 'dry' }];
    expect(summariseDeck('Fino,dry\nPort,sweet', existingCards)).toEqual([
      'Port → sweet',
      '1 duplicate',
    ]);
  });

  test.each([
    [
      'Windows-1252',
      Buffer.from('Rhône,Syrah\nFino,dry', 'latin1').toString(),
      /isn't UTF-8.*CSV UTF-8/,
    ],
    ['UTF-16', Buffer.from('Fino\tdry', 'utf16le').toString(), /isn't UTF-8/],
    ['a workbook', 'PK\u0003\u0004\0', /workbook/],
    ['too much text', 'a'.repeat(MAX_DECK_BYTES + 1), /5 MB/],
    ['too many rows', 'Fino,dry\n'.repeat(MAX_DECK_CARD_COUNT + 1), /10,000 cards/],
  ])('%s is refused whole, with the cause', (_name, text, expectedMessage) => {
    expect(readDeck(text)).toMatchObject({
      cards: [],
      problems: [{ kind: 'file', message: expect.stringMatching(expectedMessage) }],
    });
  });
});

test('any deck that a spreadsheet saves is read back unchanged', () => {
  const side = fc
    .array(fc.constantFrom('Rhône', 'dry,', 'oak;', 'note:', '"brut"', '13,5', 'a\nb', '-'), {
      minLength: 1,
    })
    .map((words) => words.join(' '));
  const decks = fc.uniqueArray(fc.record({ front: side, back: side }), {
    minLength: 1,
    selector: ({ front }) => front,
  });
  fc.assert(
    fc.property(
      decks,
      fc.constantFrom(',', ';', '\t'),
      fc.boolean(),
      fc.boolean(),
      (cards, delimiter, header, quotes) => {
        expect(readDeck(Papa.unparse(cards, { delimiter, header, quotes }))).toEqual({
          cards,
          problems: [],
        });
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

describe('unfamiliar layouts', () => {
  testDecks([
    ['initials as a header', 'Q,A\nFino,dry\nPort,sweet', TWO_CARDS],
    ['a header with remarks', 'Question (front),Correct answer\nFino,dry\nPort,sweet', TWO_CARDS],
    ['topics as a header', 'Wine name;Style\nFino;dry\nPort;sweet', [...TWO_CARDS, '1 unusable']],
    ['topics under a header', 'Front,Back\nVariety,Grape', ['Variety → Grape']],
    ['topics in a later row', 'Fino,dry\nVariety,Grape', ['Fino → dry', 'Variety → Grape']],
    ['a topic on one side only', 'Cépage,Grape variety', ['Cépage → Grape variety']],
    ['en dashes', 'Fino – dry\nPort – sweet', TWO_CARDS],
    ['equals signs', 'Fino = dry, pale', ['Fino → dry, pale']],
    ['a dash after a comma', 'Fino, dry – and pale', ['Fino → dry – and pale']],
  ]);
});

describe('topics as a header', () => {
  const table = 'Wine,Style\nFino,dry\nPort,sweet';
  const expected = [...TWO_CARDS, '1 unusable', '2 unusable'];
  testDecks([
    ['under a title', `My deck,\n${table}`, expected],
    ['under a title with a comma', `Wine, 2027\n${table}`, expected],
    [
      'but not under a card',
      'Fino,dry\nVariety,Grape,basics\nPort,sweet',
      ['Fino → dry', 'Variety → Grape', 'Port → sweet', '2 partial'],
    ],
    ['under a title and a date', `My deck\nMay 2027\n${table}`, [...expected, '3 unusable']],
    [
      'under a title, with numbers',
      'My deck,May,\n#,Wine,Style\n1,Fino,dry\n2,Port,sweet',
      expected,
    ],
  ]);
});

describe('row numbers are left out', () => {
  test.each(['No.,Wine,Style', '#,Wine,Style', ',Wine,Style', 'Rank,Wine,Style', 'Nr,Wein,Stil'])(
    'under the header "%s"',
    (header) => {
      const expected = [...TWO_CARDS, '1 unusable'];
      expect(summariseDeck(`${header}\n1,Fino,dry\n2,Port,sweet`)).toEqual(expected);
    },
  );

  testDecks([
    ['with a gap', '1,Fino,dry\n4,Port,sweet', TWO_CARDS],
    ['from the middle of a sheet', '51\tFino\tdry\n52\tPort\tsweet', TWO_CARDS],
    ['in another order', '2,Fino,dry\n1,Port,sweet', TWO_CARDS],
    ['with full stops', '1.;Fino;dry\n2.;Port;sweet', TWO_CARDS],
    ['with one missing', '1,Fino,dry\n,Port,sweet', TWO_CARDS],
    ['before dashes', '1 - Fino - dry\n2 - Port - sweet', TWO_CARDS],
    ['with an empty back', '1,Fino,dry\n2,Cava,\n3,Port,sweet', [...TWO_CARDS, '2 unusable']],
    ['as named ids', 'ID,Wine,Style\n2001,Fino,dry\n2040,Port,sweet', [...TWO_CARDS, '1 unusable']],
  ]);
});

describe('numbers stay fronts', () => {
  test.each([
    ['vintages', '2015,warm,Rioja\n2016,cool,Rioja', ['2015', '2016']],
    ['vintages under a header', 'Vintage,Region,Notes\n2015,Rioja,warm', ['2015']],
    ['numbered years', '1,1855,Médoc\n2,1936,Arbois', ['1855', '1936']],
    ['volumes', '225,barrique,oak\n300,hogshead,oak', ['225', '300']],
    ['named quantities', 'ABV,Wine,Region\n11,Cava,Spain\n12,Gavi,Italy', ['11', '12']],
    ['one of two columns', '1,Lafite\n2,Montrose\n3,Palmer,Margaux', ['1', '2', '3']],
  ])('as %s', (_name, text, expected) => {
    expect(readDeck(text).cards.map(({ front }) => front)).toEqual(expected);
  });
});

describe('typed separators', () => {
  describe.each([': ', ' : ', ' - ', ' -- ', ' – ', ' — ', '—', ' = '])('"%s"', (separator) => {
    test.each(['red', 'Tempranillo, Garnacha', 'red; oaked', '13 - 14% abv', `red${separator}dry`])(
      'comes before the back "%s"',
      (back) => expect(summariseDeck(`Rioja${separator}${back}`)).toEqual([`Rioja → ${back}`]),
    );
  });

  testDecks([
    ['a range after a comma', 'Chablis, 12 - 13% abv', ['Chablis → 12 - 13% abv']],
    ['a range with units', 'Fino, 6°C - 8°C', ['Fino → 6°C - 8°C']],
    ['a range before a comma', '12% - 13%, Chablis', ['12% - 13% → Chablis']],
    ['a range before a dash', '12 - 13% - Chablis', ['12 - 13% → Chablis']],
    ['a number on each side', '1855 - 61 châteaux', ['1855 → 61 châteaux']],
    ['a comma before a hyphen', 'Rioja, Spain - red', ['Rioja, Spain → red']],
    ['a colon after a comma', 'Fino, note: dry', ['Fino → note: dry']],
    ['numbers before spaced commas', '1, Fino, dry\n2, Port, sweet', TWO_CARDS],
    ['mixed dashes', 'Fino - dry\nPort – sweet', TWO_CARDS],
    ['quoted sides', '"Fino" - "dry"\n"Port" - "sweet"', TWO_CARDS],
    ['a header', 'Term: Definition\nFino: dry\nPort: sweet', TWO_CARDS],
    [
      'a colon in a title',
      'Week 3: fortified\nFino – dry\nPort – sweet',
      [...TWO_CARDS, '1 unusable'],
    ],
    ['labels, which are no fronts', 'Q: Fino\nA: dry', ['1 unusable', '2 unusable']],
  ]);
});
