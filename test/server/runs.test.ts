import { openCallerContext, type CommandContext } from '@rehal/functions/core/context';
import { list } from '@rehal/functions/core/database';
import { advanceRun } from '@rehal/functions/core/runs';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { testSchool } from '../support/school';

test('a cut run keeps its input, resumes where it stopped, and then does nothing more', async () => {
  const school = await testSchool();
  const caller = await openCallerContext(school.server.parts, await school.as('staff').token());
  const context: CommandContext = { ...caller, command: { name: 'sendNotice', input: { id: 'a' } } };
  const done: number[] = [];
  const advance = (failAt?: number) =>
    advanceRun(context, {
      id: 'a',
      label: 'Uji',
      items: () => range(100, 200),
      keyOf: String,
      chunkSize: 10,
      async work(items) {
        if (failAt && items.some((item) => item >= failAt)) throw new Error('cut');
        done.push(...items);
      },
    });

  await expect(advance(140)).rejects.toThrow('cut');
  expect(await list(school.db.all('runs'))).toMatchObject([
    { done: 40, total: 100, finished: false, input: '{"id":"a"}' },
  ]);
  expect(await advance()).toEqual({ done: 100, total: 100, finished: true });
  await advance();
  expect(done).toEqual(range(100, 200));
});
