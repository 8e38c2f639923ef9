import type { CollectionName, CommandInput, CommandName, ListShape, ListValues, MediaCollection } from '@rehal/domain';
import type { TestSchool } from '../support/school';

/** Members of the cast. The tables' records are about X-1 and its first student, so `other…` means another class or family. */
export const EVERYONE = [
  'staff',
  'teacher',
  'otherTeacher',
  'parent',
  'otherParent',
  'student',
  'otherStudent',
] as const;
export type Actor = (typeof EVERYONE)[number];

export const STAFF = ['staff'] as const;
export const EMPLOYEES = ['staff', 'teacher', 'otherTeacher'] as const;
export const FAMILY = ['parent', 'student'] as const;

/** Everyone not listed is refused, and so are the outsiders of `callers.ts`. */
type Allowed = readonly Actor[];

export interface QueryRow {
  shape: ListShape;
  values: Record<string, unknown>;
  allowed: Allowed;
}

export const queryRow = <Shape extends ListShape>(
  shape: Shape,
  values: ListValues<Shape>,
  allowed: Allowed,
): QueryRow => ({ shape, values, allowed });

export interface AccessTable {
  /** `arrange` stores a document and gives its id. No client may write it, unless listed in `writers`. */
  collections?: Partial<
    Record<
      CollectionName,
      { arrange: (school: TestSchool) => string | Promise<string>; allowed: Allowed; writers?: Allowed }
    >
  >;
  queries?: QueryRow[];
  /** `arrange` prepares a fresh school and gives an input that works in it. Refusals are tried with the first allowed actor's input. */
  commands?: {
    [Name in CommandName]?: {
      arrange: (school: TestSchool, actor: Actor) => CommandInput<Name> | Promise<CommandInput<Name>>;
      allowed: Allowed;
    };
  };
  /** `arrange` stores a record that names a file, and gives the file's path. */
  media?: Partial<
    Record<MediaCollection, { arrange: (school: TestSchool) => Promise<string>; uploaders: Allowed; readers: Allowed }>
  >;
}
