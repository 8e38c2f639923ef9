import { MEGABYTE } from '@rehal/domain';
import { list } from '@rehal/functions/core/database';
import { expect, test } from 'vitest';
import { CAST } from '../../dev/school/cast';
import { boardPicture } from '../../dev/school/pictures';
import { expectRefusal, testSchool } from '../support/school';

const picture = boardPicture(1, 40, 30);

async function asStaff(options?: Parameters<typeof testSchool>[0]) {
  const school = await testSchool(options);
  const path = `school/main/${CAST.staff.id}/${school.projectId}.png`;
  return { school, path, media: school.server.media, token: await school.as('staff').token() };
}

test('a file is written once: the same bytes succeed again, and others are refused', async () => {
  const { school, media, token, path } = await asStaff();
  await media.upload(token, path, picture);
  await media.upload(token, path, picture);
  await expectRefusal(media.upload(token, path, boardPicture(2, 40, 30)), 'file-taken');
  expect(await school.as('staff').download(path)).toEqual(picture);
});

test('a file that no record names is seen and removed by its uploader alone', async () => {
  const { school, media, token, path } = await asStaff();
  await media.upload(token, path, picture);
  await expectRefusal(school.as('otherStaff').download(path), 'not-authorized');
  await expectRefusal(media.remove(await school.as('otherStaff').token(), path), 'not-authorized');
  await media.remove(token, path);
  expect(await school.server.parts.blobs.get(path)).toBeNull();
});

test('the real type and size are checked, whatever the name says', async () => {
  const { media, token, path } = await asStaff();
  await expectRefusal(media.upload(token, path, Buffer.from('just text')), 'photo-type');
  await expectRefusal(media.upload(token, path, Buffer.alloc(0)), 'photo-type');
  await expectRefusal(media.upload(token, path, Buffer.from('%PDF-1.7\n')), 'photo-is-pdf');
  await expectRefusal(media.upload(token, path, Buffer.concat([picture], 10 * MEGABYTE + 1)), 'file-too-large');
  await expectRefusal(media.upload(token, path.replace('main', '..'), picture), 'invalid');
});

test('a link opens one file for ten minutes', async () => {
  const { school, media, token, path } = await asStaff();
  await media.upload(token, path, picture);
  const link = await media.link(token, path);
  await expectRefusal(media.download({ ...link, path: path.replace('.png', '.jpg') }), 'not-authorized');
  await expectRefusal(media.download({ ...link, expires: `${link.expires}0` }), 'not-authorized');
  school.setClock('2027-01-11T01:10:00Z');
  expect(await media.download(link)).toEqual(picture);
  school.setClock('2027-01-11T01:10:01Z');
  await expectRefusal(media.download(link), 'link-expired');
});

test('with the blob store down, the user is told and no record of the file remains', async () => {
  const down = () => Promise.reject(new Error('The blob store is down in this test'));
  const { school, media, token, path } = await asStaff({ parts: { blobs: { put: down, get: down, remove: down } } });
  await expectRefusal(media.upload(token, path, picture), 'storage-down');
  expect(await list(school.db.all('media_files'))).toEqual([]);
});
