import type { GeneratedFile } from '@rehal/domain';
import type { ServerContext } from '../core/context';
import {
  headAndAuthor,
  heading,
  paragraph,
  pdfFile,
  PRINT_COLORS,
  signatures,
  spreadsheetFile,
  startPage,
  subheading,
  table,
  type Table,
} from '../print';

interface Report {
  title: string;
  /** Whose and when, such as the class and the month. */
  about: string;
  /** The first is the one that is signed. */
  tables: [main: Table & { name: string }, ...appendices: (Table & { name: string })[]];
  key: string;
  /** Signs beside the head of the madrasah. */
  author: { office: string; name: string };
}

const MOST_UPRIGHT_COLUMNS = 10;

/** The same signed tables as a PDF or as a spreadsheet. */
export function signedReport(context: ServerContext, format: 'pdf' | 'xlsx', report: Report): Promise<GeneratedFile> {
  const { title, about, key, author } = report;
  const [main, ...appendices] = report.tables;
  const fileTitle = `${title} ${about}`;
  const [head, writer] = headAndAuthor(context, author.office, author.name);
  const isWide = main.columns.length > MOST_UPRIGHT_COLUMNS;

  if (format === 'pdf') {
    return pdfFile(context, {
      title: fileTitle,
      landscape: isWide,
      blocks: [
        heading(title.toUpperCase(), about),
        table(main, isWide ? 7.5 : 9),
        paragraph(key, { size: 8.5, color: PRINT_COLORS.faint }),
        signatures(head, writer),
        ...appendices
          .filter(({ rows }) => rows.length > 0)
          .flatMap((appendix) => [startPage, subheading(appendix.name), table(appendix, 9)]),
      ],
    });
  }

  const between = Array<null>(main.columns.length - (isWide ? 12 : 4)).fill(null);
  const left = [...head.above, null, null, head.name, head.below ?? null];
  const right = [...writer.above, null, null, writer.name];
  const footer = [[key], [], ...left.map((line, index) => [null, line, ...between, right[index] ?? null])];
  return spreadsheetFile(fileTitle, { ...main, titles: [context.school.name, title, about], footer }, ...appendices);
}
