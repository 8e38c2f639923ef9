import { readdirSync, readFileSync } from 'node:fs';
import { listOf } from '@rehal/domain';
import { expect, test } from 'vitest';
import { indexFor, neededIndexes } from '../support/queries';

test('firestore.indexes.json holds what the declared queries need (npm run indexes rewrites it)', async () => {
  expect(readFileSync('firestore.indexes.json', 'utf8')).toBe(await neededIndexes());
});

test('a filter with a sort needs an index, and equalities alone need none', () => {
  expect(indexFor(listOf('notifications', { where: { user_id: '==', read: '==' } }))).toBeNull();
  expect(
    indexFor(listOf('notifications', { where: { user_id: '==' }, orderBy: { created_at: 'desc' } }))?.fields,
  ).toEqual([
    { fieldPath: 'user_id', order: 'ASCENDING' },
    { fieldPath: 'created_at', order: 'DESCENDING' },
  ]);
});

test('the server sorts and ranges only through declared queries, so no index is missed', () => {
  const undeclared = readdirSync('functions/src', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.ts') && file !== 'core/database.ts')
    .filter((file) =>
      /\.orderBy\(|\.where\([^,]+,\s*'(<|>|!=|not-in)/.test(readFileSync(`functions/src/${file}`, 'utf8')),
    );
  expect(undeclared).toEqual([]);
});
