import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { BACKUP_COLLECTION_NAMES, FORMAT_VERSION, MIGRATIONS, readBackup } from '.';
import { createSeededRandom } from '../random';
import { createQuizItem } from '../study';
import { buildQuizAttempt, VOUVRAY_QUESTION } from '../study/test';
import { buildDraftTasting } from '../tasting/test';
import { toCanonicalJson } from './canonical-json';
import { buildBackupText, buildCollections } from './test';

const TEXT = buildBackupText();

function editFile(edit) {
  const file = JSON.parse(TEXT);
  edit(file);
  return JSON.stringify(file);
}

function findProblem(text) {
  return readBackup(text).then(
    () => undefined,
    (error) => error.problem,
  );
}

test('the test records cover every collection', () => {
  expect(Object.keys(buildCollections())).toEqual(BACKUP_COLLECTION_NAMES);
});

test.each([
  ['as it was written', TEXT],
  ['with a byte-order mark', `\uFEFF${TEXT}`],
  ['with CRLF line endings', `${TEXT.replaceAll('\n', '\r\n')}\r\n`],
  ['indented', JSON.stringify(JSON.parse(TEXT), null, '\t')],
  ['with its keys sorted', toCanonicalJson(JSON.parse(TEXT))],
  ['with accents escaped', TEXT.replaceAll('è', '\\u00e8')],
])('a file %s gives back every record', async (_, text) => {
  expect((await readBackup(text)).collections).toEqual(buildCollections());
});

test('the settings of a backup leave out AI consent', async () => {
  expect((await readBackup(TEXT)).settings).toEqual({
    level: 'DIP',
    examDate: '2027-06-01',
    morningTime: '07:30',
    eveningTime: '21:00',
  });
});

describe('a question shown in many orders', () => {
  const random = createSeededRandom(1);
  const attempts = Array.from({ length: 100 }, (_, index) =>
    buildQuizAttempt({ id: `attempt-${index}`, items: [createQuizItem(VOUVRAY_QUESTION, random)] }),
  );
  const text = buildBackupText({ attempts });

  test('is written once', () => {
    expect(text.split(VOUVRAY_QUESTION.stem)).toHaveLength(2);
  });

  test('is read back in each order', async () => {
    expect((await readBackup(text)).collections.attempts).toEqual(attempts);
  });
});

test.each([
  ['a text over its limit', { grid: { grapeGuess: 'Merlot '.repeat(50) } }],
  ['an optional field of a later app', { decanterMinutes: 30 }],
])('a record with %s is kept whole', async (_, fields) => {
  const tastings = [buildDraftTasting(fields)];
  expect((await readBackup(buildBackupText({ tastings }))).collections.tastings).toEqual(tastings);
});

test('the records of an older format are migrated', async () => {
  const migration = { ownCards: (card) => ({ ...card, back: card.back.toUpperCase() }) };
  const { collections } = await readBackup(TEXT, undefined, [...MIGRATIONS, migration]);
  expect(collections.ownCards).toMatchObject([{ back: 'SYRAH' }]);
});

test.each([
  ['no content', ' \n', 'empty'],
  ['CSV', 'front,back\nChablis,Chardonnay', 'notBackup'],
  ["another app's JSON", '{"version":99,"decks":[]}', 'notBackup'],
  ['JSON null', 'null', 'notBackup'],
  ['a later version', editFile((file) => (file.version = FORMAT_VERSION + 1)), 'newerFormat'],
  ['a changed letter', TEXT.replace('cassis', 'cassia'), 'damaged'],
  ['a changed question', TEXT.replace('Melon', 'Lemon'), 'damaged'],
  ['a missing quote', TEXT.replace('"transcript"', '"transcript'), 'damaged'],
  ['a missing record', editFile((file) => file.collections.tastings.pop()), 'damaged'],
  ['a missing collection', editFile((file) => delete file.collections.flights), 'damaged'],
  ['a null record', editFile((file) => file.collections.tastings.push(null)), 'damaged'],
  ['no question table', editFile((file) => (file.questions = [])), 'damaged'],
  [
    'a reordered question table',
    editFile((file) => file.questions.push(...file.questions.splice(-2).reverse())),
    'damaged',
  ],
  ['an invalid record', buildBackupText({ tastings: [{ id: 'tasting-1' }] }), 'damaged'],
])('a file with %s is refused with its cause', async (_, text, expected) => {
  expect(await findProblem(text)).toBe(expected);
});

test('a file cut off at any point is refused as truncated', async () => {
  const lengths = fc.integer({ min: 1, max: TEXT.length - 1 });
  await fc.assert(
    fc.asyncProperty(lengths, async (length) => {
      expect(await findProblem(TEXT.slice(0, length))).toBe('truncated');
    }),
    { seed: 1, numRuns: 500 },
  );
});
