import { describe, expect, test } from 'vitest';
import { createSnippet, parseSearchTerms, searchCourse, splitAtMatches } from '.';

const CHAPTERS = [
  ['Portugal', '## Dão\nPortugal has granite and firm tannin.\n## Douro\nHome of Port.'],
  ['Port', '## Styles\nRuby and tawny.\n## Prices (Diploma)\nGranite, granite lagares.'],
  [
    'Rhône',
    "## North\n**Côte-Rôtie** is steep.\n## South\nCôte d'Or is elsewhere; so is Großlage.",
  ],
].map(([title, markdown]) => ({ title, markdown }));

function findTitles(query, level = 'DIP') {
  return searchCourse(CHAPTERS, parseSearchTerms(query), level).map(({ section }) => section.title);
}

describe('searchCourse', () => {
  test.each([
    ['ignores case, accents and hyphens', 'COTE rotie', ['North']],
    ['accepts decomposed accents', 'Ro\u0302tie', ['North']],
    ['accepts a curly apostrophe', 'côte d’or', ['South']],
    ['equates ß with ss', 'grosslage', ['South']],
    ['matches the start of a word', 'taw', ['Styles']],
    ['does not match inside a word', 'anite', []],
    ['finds the singular of a plural', 'tannins', ['Dão']],
    ['skips the small words of a question', 'what is tawny?', ['Styles']],
    ['requires every term', 'tawny steep', []],
    ["takes a term from the chapter's title", 'rhone steep', ['North']],
    ["lists only a chapter's first section for its title", 'rhone', ['North']],
    ['treats pattern syntax as punctuation', '(.*[\\', []],
  ])('%s', (_name, query, expected) => {
    expect(findTitles(query)).toEqual(expected);
  });

  test('ranks a whole word above the start of a longer one', () => {
    expect(findTitles('port')[0]).toBe('Styles');
  });

  test("ranks a section above the student's level lower", () => {
    expect(findTitles('granite', 'DIP')).toEqual(['Prices', 'Dão']);
    expect(findTitles('granite', 'L2')).toEqual(['Dão', 'Prices']);
  });
});

describe('createSnippet', () => {
  test('takes the line with the most terms, without its markup', () => {
    expect(createSnippet('Noble wine.\n- **Noble** rot.', ['noble', 'rot'])).toBe('Noble rot.');
  });

  test('joins the cells of a table row', () => {
    expect(createSnippet('| --- | --- |\n| Fino | Dry |', ['fino'])).toBe('Fino · Dry');
  });

  test('prefers prose to a table row with as many terms', () => {
    expect(createSnippet('| Fino | Dry |\n\nFino is pale.', ['fino'])).toBe('Fino is pale.');
  });

  test('prefers a table row with more terms to prose', () => {
    expect(createSnippet('Fino is pale.\n\n| Fino | Dry |', ['fino', 'dry'])).toBe('Fino · Dry');
  });

  test('cuts a long paragraph around the match', () => {
    const filler = 'word '.repeat(40);
    expect(createSnippet(`${filler}flor ${filler}`, ['flor'])).toMatch(
      /^… (word ){6}flor (word ){13}…$/,
    );
  });

  test('is empty for a section without text', () => {
    expect(createSnippet('\n', ['flor'])).toBe('');
  });
});

test('a highlighted word keeps its own spelling', () => {
  expect(splitAtMatches('In Saint-Émilion.', ['emil'])).toEqual([
    { text: 'In Saint-', isMatch: false },
    { text: 'Émilion', isMatch: true },
    { text: '.', isMatch: false },
  ]);
});

test('adjacent matches are one run, with the space between them', () => {
  expect(splitAtMatches('by noble rot alone', ['noble', 'rot'])).toEqual([
    { text: 'by ', isMatch: false },
    { text: 'noble rot', isMatch: true },
    { text: ' alone', isMatch: false },
  ]);
});
