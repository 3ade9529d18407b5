import type { FilledMangoQuery } from 'rxdb/plugins/core';
import type { SqlValue } from './connection';

const SQL_OPERATORS: Partial<Record<string, string>> = {
  $eq: '=',
  $gt: '>',
  $gte: '>=',
  $lt: '<',
  $lte: '<=',
};

export function quoteIdentifier(name: string): string {
  return `"${name.replaceAll('"', '""')}"`;
}

/** SQLite uses an expression index only for the identical text, so the path cannot be a parameter. */
function getFieldExpression(path: string): string {
  return `json_extract(document, '$.${path.replaceAll("'", "''")}')`;
}

function getIndexName(tableName: string, paths: readonly string[]): string {
  return quoteIdentifier([tableName, ...paths].join('-'));
}

export function buildCreateTableSql(tableName: string, indexes: string[][]): string {
  const table = quoteIdentifier(tableName);
  const indexStatements = indexes.map((paths) => {
    const indexName = getIndexName(tableName, paths);
    const expressions = paths.map(getFieldExpression).join(', ');
    return `CREATE INDEX IF NOT EXISTS ${indexName} ON ${table} (${expressions});`;
  });
  return [
    `CREATE TABLE IF NOT EXISTS ${table} (id TEXT PRIMARY KEY, document TEXT NOT NULL) STRICT;`,
    ...indexStatements,
  ].join('\n');
}

/** Left to itself, SQLite can prefer the index of the sort and filter every row of the table. */
export function buildIndexClause(tableName: string, paths?: readonly string[]): string {
  return paths ? `INDEXED BY ${getIndexName(tableName, paths)}` : '';
}

function toSqlValue(operand: unknown): SqlValue | undefined {
  if (typeof operand === 'boolean') return Number(operand);
  return typeof operand === 'string' || typeof operand === 'number' ? operand : undefined;
}

/**
 * Translates the comparisons on `indexedPaths`. `isExact` is false when the selector has other
 * conditions too, which the caller must apply to the rows.
 */
export function buildWhereClause(selector: object, indexedPaths: string[]) {
  const conditions = ['TRUE'];
  const parameters: SqlValue[] = [];
  let isExact = true;
  for (const [path, operators] of Object.entries(selector) as [string, object][]) {
    for (const [operator, operand] of Object.entries(operators)) {
      const sqlOperator = SQL_OPERATORS[operator];
      const parameter = toSqlValue(operand);
      if (indexedPaths.includes(path) && sqlOperator && parameter !== undefined) {
        conditions.push(`${getFieldExpression(path)} ${sqlOperator} ?`);
        parameters.push(parameter);
      } else {
        isExact = false;
      }
    }
  }
  return { sql: `WHERE ${conditions.join(' AND ')}`, parameters, isExact };
}

export function buildOrderByClause(sort: FilledMangoQuery<unknown>['sort']): string {
  const terms = sort
    .flatMap((sortPart) => Object.entries(sortPart))
    .map(([path, order]) => `${getFieldExpression(path)} ${order === 'desc' ? 'DESC' : 'ASC'}`);
  return `ORDER BY ${terms.join(', ')}`;
}
