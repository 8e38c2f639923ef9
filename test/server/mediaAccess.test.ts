import { MEDIA_COLLECTIONS, type Problem } from '@rehal/domain';
import type { CallerToken } from '@rehal/functions/core/caller';
import { expect, test } from 'vitest';
import { boardPicture } from '../../dev/school/pictures';
import { tables } from '../access';
import { callersOf, inOrder } from '../access/callers';
import { testSchool } from '../support/school';

const REFUSALS = ['not-authorized', 'deactivated', 'signed-out', 'file-in-use'];
const rows = tables.flatMap((table) => Object.entries(table.media ?? {}));

test('every collection with files is in the table', () => {
  expect(rows.map(([name]) => name).sort()).toEqual(MEDIA_COLLECTIONS.toSorted());
});

test.each(rows)('files of %s', async (collection, { arrange, uploaders, readers }) => {
  const school = await testSchool();
  const path = await arrange(school);
  const callers = [...(await callersOf(school)), ['a signed-out visitor', undefined] as const];
  const { media } = school.server;
  const picture = boardPicture(0, 40, 30);
  const newPath = (uploader = 'nobody') => `${collection}/${path.split('/')[1]}/${uploader}/new.png`;

  async function whoMay(request: (token: CallerToken | undefined) => Promise<unknown>) {
    const through: string[] = [];
    for (const [name, token] of callers) {
      await request(token).then(
        () => through.push(name),
        (problem: Problem) => expect(REFUSALS, name).toContain(problem.reason),
      );
    }
    return through;
  }

  expect(await whoMay((token) => media.link(token, path)), 'read').toEqual(inOrder(readers));
  expect(await whoMay((token) => media.upload(token, newPath(token?.uid), picture)), 'upload').toEqual(
    inOrder(uploaders),
  );
  expect(await whoMay((token) => media.upload(token, newPath('someone-else'), picture)), 'upload as another').toEqual(
    [],
  );
  expect(await whoMay((token) => media.remove(token, path)), 'remove while named').toEqual([]);
});
