import { expect, test } from 'vitest';
import { parseMultipartInput } from './multipartInput';

const EVERY_BYTE = Uint8Array.from({ length: 256 }, (_, index) => index);

async function encodeForm(fields: string) {
  const form = new FormData();
  form.append('fields', fields);
  form.append('file', new Blob([EVERY_BYTE]));
  const message = new Response(form);
  return { body: new Uint8Array(await message.arrayBuffer()), contentType: message.headers.get('content-type') ?? '' };
}

test('the file and non-ASCII fields arrive unchanged', async () => {
  const { body, contentType } = await encodeForm(JSON.stringify({ file_name: 'طلاب "X-1".xlsx' }));
  const input = (await parseMultipartInput(body, contentType)) as { file: Blob; file_name: string };
  expect(input.file_name).toBe('طلاب "X-1".xlsx');
  expect(new Uint8Array(await input.file.arrayBuffer())).toEqual(EVERY_BYTE);
});

test('a truncated body is rejected as invalid', async () => {
  const { body, contentType } = await encodeForm('{}');
  await expect(parseMultipartInput(body.subarray(0, -100), contentType)).rejects.toMatchObject({ reason: 'invalid' });
});

test('fields that are not JSON are rejected as invalid', async () => {
  const { body, contentType } = await encodeForm('{');
  await expect(parseMultipartInput(body, contentType)).rejects.toMatchObject({ reason: 'invalid' });
});

test('a body that is not multipart is rejected as invalid', async () => {
  await expect(parseMultipartInput(EVERY_BYTE, 'text/csv')).rejects.toMatchObject({ reason: 'invalid' });
});
