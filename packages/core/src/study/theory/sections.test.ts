import { expect, test } from 'vitest';
import { isSectionAboveLevel, splitSections } from '.';

const sections = splitSections(
  [
    '## Essentials',
    'Chenin Blanc.',
    '## Touraine (Level 3)',
    '### Vouvray (sec)',
    '### Prices (Diploma)',
    '### Chinon',
    '## Common mistakes',
  ].join('\n'),
);

test('a title loses its level mark and keeps other brackets', () => {
  expect(sections.slice(1, 4).map(({ title }) => title)).toEqual([
    'Touraine',
    'Vouvray (sec)',
    'Prices',
  ]);
});

test.each([
  ['L2', ['Touraine', 'Vouvray (sec)', 'Prices', 'Chinon']],
  ['L3', ['Prices']],
  ['DIP', []],
])('the sections above %s are %j', (level, expected) => {
  const higherSections = sections.filter((section) => isSectionAboveLevel(section, level));
  expect(higherSections.map(({ title }) => title)).toEqual(expected);
});

test('text before the first heading is kept', () => {
  expect(splitSections('Preface.\n## Essentials')[0]).toMatchObject({
    title: '',
    markdown: 'Preface.\n',
  });
});

test('a level mark is read before a Windows line ending', () => {
  expect(splitSections('## Prices (Diploma)\r\nText.')[0].levelMark.level).toBe('DIP');
});
