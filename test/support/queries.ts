import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import type { ListShape } from '@rehal/domain';

/** The exports of each `<topic>/queries.ts` under a folder. */
async function queriesUnder(folder: string): Promise<[name: string, shape: ListShape][]> {
  const files = readdirSync(folder)
    .map((topic) => path.resolve(folder, topic, 'queries.ts'))
    .filter(existsSync);
  const modules = await Promise.all(files.map((file) => import(file) as Promise<Record<string, Partial<ListShape>>>));
  return modules
    .flatMap((exports) => Object.entries(exports))
    .filter((entry): entry is [string, ListShape] => Boolean(entry[1].collection));
}

export const appQueries = () => queriesUnder('src/services');

/** The emulator runs any query. A real project needs a composite index once a sort or range meets another field. */
export function indexFor({ collection, where = {}, orderBy = {} }: ListShape) {
  const filters = Object.entries(where as Record<string, string>);
  const isRange = (operator: string) => /^[<>]|between/.test(operator);
  const sorted = { ...orderBy };
  for (const [field, operator] of filters.toSorted()) if (isRange(operator)) sorted[field] ??= 'asc';

  const matched = filters.filter(([field]) => !(field in sorted));
  if (Object.keys(sorted).length === 0 || matched.length + Object.keys(sorted).length < 2) return null;
  const fields = [
    ...matched
      .toSorted()
      .map(([fieldPath, operator]) =>
        operator.startsWith('array') ? { fieldPath, arrayConfig: 'CONTAINS' } : { fieldPath, order: 'ASCENDING' },
      ),
    ...Object.entries(sorted).map(([fieldPath, way]) => ({
      fieldPath,
      order: way === 'asc' ? 'ASCENDING' : 'DESCENDING',
    })),
  ];
  return { collectionGroup: collection, queryScope: 'COLLECTION', fields };
}

export async function neededIndexes() {
  const shapes = [...(await appQueries()), ...(await queriesUnder('functions/src'))].map(([, shape]) => shape);
  const lines = new Set(
    shapes
      .map(indexFor)
      .filter(Boolean)
      .map((index) => JSON.stringify(index)),
  );
  return `{\n  "indexes": [\n${[...lines]
    .sort()
    .map((line) => `    ${line}`)
    .join(',\n')}\n  ],\n  "fieldOverrides": []\n}\n`;
}
