import type {
  CheckedInput,
  Collections,
  CommandName,
  CommandResult,
  DocumentLayout,
  IssuedDocument,
  MediaCollection,
} from '@rehal/domain';
import type { PdfPlan } from '../print/pdf';
import type { CallerContext, CommandContext, ServerContext } from './context';

export type Handler<Name extends CommandName> = (
  input: CheckedInput<Name>,
  context: CommandContext,
) => Promise<[CommandResult<Name>] extends [null] ? void : CommandResult<Name>>;

/** Who may add files to a collection's records, and who may see them. Staff see all. */
export interface MediaPolicy<T> {
  /** `record` is null before it is first saved. */
  mayUpload(context: CallerContext, record: T | null, recordId: string): boolean | Promise<boolean>;
  mayRead(context: CallerContext, record: T): boolean | Promise<boolean>;
  pathsOf(record: T): (string | null)[];
}

export type LayoutOf<Facts> = (document: IssuedDocument<Facts>) => Omit<PdfPlan, 'letterhead' | 'title' | 'stamp'>;

/** May run twice on one day, and must then change nothing. */
export type DailyJob = (context: ServerContext) => Promise<void>;

export interface ServerTopic<Commands> {
  handlers: { [Name in keyof Commands & CommandName]: Handler<Name> };
  media?: { [Name in MediaCollection & keyof Collections]?: MediaPolicy<Collections[Name]> };
  layouts?: Partial<Record<DocumentLayout, LayoutOf<never>>>;
  daily?: DailyJob;
}
