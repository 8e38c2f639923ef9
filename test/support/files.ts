import type { GeneratedFile } from '@rehal/domain';
import readExcelFile from 'read-excel-file/node';
import { extractText } from 'unpdf';

const bytesOf = (file: GeneratedFile | Uint8Array) =>
  file instanceof Uint8Array ? Buffer.from(file) : Buffer.from(file.base64, 'base64');

/** All of a PDF's text on one line. */
export async function pdfText(file: GeneratedFile | Uint8Array): Promise<string> {
  const { text } = await extractText(new Uint8Array(bytesOf(file)), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}

export const getPdfPageTexts = async (file: GeneratedFile | Uint8Array): Promise<string[]> =>
  (await extractText(new Uint8Array(bytesOf(file)))).text;

export const workbookOf = (file: GeneratedFile | Uint8Array) => readExcelFile(bytesOf(file));
