import { MEGABYTE, STUDENT_LIST_LIMITS } from '@rehal/domain';
import { attempt } from 'es-toolkit';
import { fileTypeFromBuffer } from 'file-type';
import Papa from 'papaparse';
import { checkFilledRows, type Grid } from './cells';
import { ListFault } from './faults';
import { headerAt } from './header';
import { workbookGrids } from './workbook';

const ROWS_TO_FIND_HEADER = 50;

/** Titles and addresses mislead a guess by counting, so the separator is the one that gives a header. */
const separatorOf = (text: string) =>
  [';', ',', '\t', '|'].find((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: ROWS_TO_FIND_HEADER });
    return data.some((_, index) => headerAt(data, index));
  });

function csvGrid(name: string, bytes: Uint8Array): Grid {
  const [, decoded] = attempt(() => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  if (decoded === null) throw new ListFault('not-utf8');
  // Excel hides a `sep=` line, so its row numbers start after it.
  const text = decoded.replace(/\r\n?/g, '\n').replace(/^sep=.\n/i, '');
  const rows: string[][] = [];
  const none: string[] = [];
  let filled = 0;
  Papa.parse<string[]>(text, {
    delimiter: separatorOf(text),
    step({ data, errors }) {
      if (errors.some(({ type }) => type === 'Quotes'))
        throw new ListFault('open-quote').at({ sheet: name, row: rows.length + 1 });
      const isFilled = data.some((cell) => cell.trim());
      if (isFilled) checkFilledRows(++filled);
      rows.push(isFilled ? data : none);
    },
  });
  return { name, rows };
}

/** A file's sheets. A CSV has one, named after the file. */
export async function gridsOf(name: string, bytes: Uint8Array): Promise<Grid[]> {
  if (bytes.length === 0) throw new ListFault('empty-file');
  if (bytes.length > STUDENT_LIST_LIMITS.megabytes * MEGABYTE) throw new ListFault('too-large');
  // The first bytes tell a container, without unpacking it.
  const type = (await fileTypeFromBuffer(bytes.subarray(0, 8)))?.ext;
  if (type === 'zip') return workbookGrids(bytes);
  if (type === 'cfb' || /\.xls$/i.test(name)) throw new ListFault('old-excel');
  if (type ? !/\.(?:csv|tsv|txt)$/i.test(name) : /\.xlsx$/i.test(name)) throw new ListFault('not-a-spreadsheet');
  return [csvGrid(name, bytes)];
}
