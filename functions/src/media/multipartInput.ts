import { Problem } from '@rehal/domain';

/** Parses a command's input from a multipart body: `file` is binary, and `fields` holds the other fields as JSON. */
export async function parseMultipartInput(body: Uint8Array, contentType = ''): Promise<object> {
  try {
    const form = await new Response(Buffer.from(body), { headers: { 'content-type': contentType } }).formData();
    return { ...(JSON.parse(form.getAll('fields')[0] as string) as object), file: form.getAll('file')[0] };
  } catch {
    throw new Problem('invalid');
  }
}
