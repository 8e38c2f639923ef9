import {
  filtersOf,
  MOST_ALTERNATIVES,
  type CollectionName,
  type Collections,
  type Filter,
  type ListItem,
  type ListShape,
  type ListValues,
} from '@rehal/domain';
import {
  collection,
  doc,
  documentId,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
} from 'firebase/firestore/lite';

type Row = Record<string, string | number | boolean>;
type Sort = [field: string, way: 'asc' | 'desc' | undefined];

export async function fetchRecord<Name extends CollectionName>(firestore: Firestore, name: Name, id: string) {
  return ((await getDoc(doc(firestore, name, id))).data() ?? null) as Collections[Name] | null;
}

/** One set of filters for each 30 alternatives; none when there are no alternatives at all. */
function splitAlternatives(filters: Filter[]): Filter[][] {
  const wide = filters.find(([, operator]) => operator === 'in' || operator === 'array-contains-any');
  if (!wide) return [filters];
  const [field, operator, all] = wide as [string, Filter[1], unknown[]];
  return Array.from({ length: Math.ceil(all.length / MOST_ALTERNATIVES) }, (_, part) => [
    ...filters.filter((filter) => filter !== wide),
    [field, operator, all.slice(part * MOST_ALTERNATIVES, (part + 1) * MOST_ALTERNATIVES)],
  ]);
}

const filtered = (firestore: Firestore, shape: ListShape, filters: Filter[]) =>
  query(collection(firestore, shape.collection), ...filters.map((filter) => where(...filter)));

/** Billed as one read per thousand matches. */
export async function fetchCount<Shape extends ListShape>(
  firestore: Firestore,
  shape: Shape,
  values: ListValues<Shape>,
) {
  return (await getCount(filtered(firestore, shape, filtersOf(shape, values)))).data().count;
}

const inOrderOf = (sorts: Sort[]) => (a: Row, b: Row) => {
  const [field, way] = sorts.find(([name]) => a[name] !== b[name]) ?? [];
  if (!field) return 0;
  return (a[field] ?? '') < (b[field] ?? '') === (way === 'asc') ? -1 : 1;
};

/** `after` is the last item of the page before. */
export async function fetchList<Shape extends ListShape>(
  firestore: Firestore,
  shape: Shape,
  values: ListValues<Shape>,
  after?: object | null,
): Promise<ListItem<Shape>[]> {
  const declared: Sort[] = Object.entries(shape.orderBy ?? {});
  // The id breaks ties, so a page never skips or repeats an item.
  const sorts: Sort[] = declared.length > 0 ? [...declared, ['id', declared.at(-1)?.[1]]] : [];
  const paging = [
    ...sorts.map(([field, way]) => orderBy(field === 'id' ? documentId() : field, way)),
    ...(after ? [startAfter(...sorts.map(([field]) => (after as Row)[field]))] : []),
    ...(shape.limit ? [limit(shape.limit)] : []),
  ];
  const parts = await Promise.all(
    splitAlternatives(filtersOf(shape, values)).map((filters) =>
      getDocs(query(filtered(firestore, shape, filters), ...paging)),
    ),
  );
  const rows = [...new Map(parts.flatMap(({ docs }) => docs.map((each) => [each.id, each.data()]))).values()];
  return (parts.length > 1 ? rows.sort(inOrderOf(sorts)).slice(0, shape.limit) : rows) as ListItem<Shape>[];
}
