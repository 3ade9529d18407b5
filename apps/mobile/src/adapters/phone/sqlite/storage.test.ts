import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { fillWithDefaultSettings, normalizeMangoQuery, prepareQuery } from 'rxdb/plugins/core';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import { expect, test } from 'vitest';
import { openNodeConnection } from '../../../../test/node-sqlite';
import { createSqliteStorage } from './storage';

const schema = fillWithDefaultSettings({
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    id: { type: 'string', maxLength: 8 },
    group: { type: 'string', maxLength: 8 },
    rank: { type: 'integer', minimum: 0, maximum: 9, multipleOf: 1 },
    label: { type: 'string' },
  },
  required: ['id', 'group', 'rank', 'label'],
  indexes: ['rank', ['group', 'rank']],
});

const idArbitrary = fc.constantFrom('a', 'b', 'B', 'é', "o'x", '"q"', '10', '9');
const groupArbitrary = fc.constantFrom('', 'draft', 'graded', 'rosé');
const rankArbitrary = fc.integer({ min: 0, max: 9 });
const labelArbitrary = fc.constantFrom('x', 'y', "'); DROP TABLE items; --");

const writeArbitrary = fc.record({
  fields: fc.record({
    id: idArbitrary,
    group: groupArbitrary,
    rank: rankArbitrary,
    label: labelArbitrary,
    _deleted: fc.constantFrom(false, false, true),
  }),
  basis: fc.constantFrom('current', 'current', 'current', 'stale', 'none'),
});

function createConditionArbitrary(valueArbitrary) {
  const operatorArbitrary = fc.constantFrom('$eq', '$ne', '$gt', '$gte', '$lt', '$lte');
  return fc.oneof(
    fc.tuple(operatorArbitrary, valueArbitrary).map(([operator, value]) => ({ [operator]: value })),
    fc.array(valueArbitrary, { minLength: 1, maxLength: 3 }).map(($in) => ({ $in })),
  );
}

const selectorArbitrary = fc.record(
  {
    group: createConditionArbitrary(groupArbitrary),
    rank: createConditionArbitrary(rankArbitrary),
    label: createConditionArbitrary(labelArbitrary),
    $or: fc
      .tuple(idArbitrary, rankArbitrary)
      .map(([id, rank]) => [{ id }, { rank: { $gt: rank } }]),
  },
  { requiredKeys: [] },
);

const sparseSelectorArbitrary = selectorArbitrary
  .chain((selector) => fc.subarray(Object.entries(selector)))
  .map(Object.fromEntries);

const operationArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      writes: fc.uniqueArray(writeArbitrary, {
        minLength: 1,
        selector: (write) => write.fields.id,
      }),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      query: fc.record({
        selector: sparseSelectorArbitrary,
        sort: fc.constantFrom(
          [{ rank: 'asc' }],
          [{ rank: 'desc' }],
          [{ group: 'asc' }, { rank: 'desc' }],
          [{ label: 'asc' }],
        ),
        skip: fc.nat(2),
        limit: fc.option(fc.integer({ min: 1, max: 5 }), { nil: undefined }),
      }),
    }),
  },
  fc.record({ countSelector: sparseSelectorArbitrary }),
  fc.record({ ids: fc.uniqueArray(idArbitrary), withDeleted: fc.boolean() }),
  fc.constant({ cleanup: true }),
);

function createInstance(storage) {
  return storage.createStorageInstance({
    databaseName: randomUUID(),
    collectionName: 'items',
    databaseInstanceToken: 'token',
    schema,
    options: {},
    multiInstance: false,
    devMode: false,
  });
}

function createDocument(fields, revisionHeight = 1) {
  return {
    _deleted: false,
    ...fields,
    _rev: `${revisionHeight}-token`,
    _meta: { lwt: revisionHeight },
    _attachments: {},
  };
}

function createPreparedQuery(query) {
  const selector = { ...query.selector, _deleted: { $eq: false } };
  return prepareQuery(schema, normalizeMangoQuery(schema, { ...query, selector }));
}

async function applyWrites(instance, writes, revisionHeight) {
  const rows = [];
  for (const { fields, basis } of writes) {
    const [current] = await instance.findDocumentsById([fields.id], true);
    const previous = { current, stale: current && { ...current, _rev: '0-stale' } }[basis];
    rows.push({ previous, document: createDocument(fields, revisionHeight) });
  }
  const { error } = await instance.bulkWrite(rows, 'test');
  return error.map(({ documentId, status }) => ({ documentId, status }));
}

async function runOperation(instance, operation, index) {
  if (operation.writes) return applyWrites(instance, operation.writes, index + 1);
  if (operation.query) return instance.query(createPreparedQuery(operation.query));
  if (operation.cleanup) return instance.cleanup(0);
  if (operation.ids) {
    const documents = await instance.findDocumentsById(operation.ids, operation.withDeleted);
    return Object.fromEntries(documents.map((document) => [document.id, document]));
  }
  return (await instance.count(createPreparedQuery({ selector: operation.countSelector }))).count;
}

async function recordAnswers(storage, operations) {
  const instance = await createInstance(storage);
  const answers = [];
  instance
    .changeStream()
    .subscribe(({ events, checkpoint }) => answers.push({ events, checkpoint }));
  for (const [index, operation] of operations.entries()) {
    answers.push(await runOperation(instance, operation, index));
  }
  await instance.remove();
  return answers;
}

test("random writes, conflicts and queries get the same answers as RxDB's memory storage", async () => {
  const operationsArbitrary = fc.array(operationArbitrary, { minLength: 20, maxLength: 40 });
  await fc.assert(
    fc.asyncProperty(operationsArbitrary, async (operations) => {
      const actual = await recordAnswers(
        createSqliteStorage(() => openNodeConnection()),
        operations,
      );
      expect(actual).toEqual(await recordAnswers(getRxStorageMemory(), operations));
    }),
    { seed: 2027, numRuns: 200 },
  );
});

test('a bulk write that fails part-way stores nothing', async () => {
  const connection = openNodeConnection();
  const instance = await createInstance(createSqliteStorage(() => connection));
  connection.execSync('PRAGMA max_page_count = 20');
  const rows = ['small', 'x'.repeat(1_000_000)].map((label, rank) => ({
    document: createDocument({ id: String(rank), group: '', rank, label }),
  }));

  await expect(instance.bulkWrite(rows, 'test')).rejects.toThrow('disk is full');

  expect(await instance.findDocumentsById(['0'], true)).toEqual([]);
});

test.each([
  { selector: { group: 'draft' } },
  {
    selector: { group: 'draft', rank: { $gte: 0, $lte: 9 } },
    index: ['_deleted', 'group', 'rank'],
  },
])('the sorted and limited query %j is answered from one index', async (query) => {
  const connection = openNodeConnection();
  const planSteps = [];
  function getAllSync(source, parameters) {
    planSteps.push(...connection.getAllSync(`EXPLAIN QUERY PLAN ${source}`, parameters));
    return [];
  }
  const instance = await createInstance(createSqliteStorage(() => ({ ...connection, getAllSync })));

  await instance.query(createPreparedQuery({ ...query, sort: [{ rank: 'asc' }], limit: 3 }));

  expect(planSteps.map((step) => step.detail)).toEqual([
    expect.stringContaining('USING INDEX items-0-_deleted-group-rank-id'),
  ]);
});
