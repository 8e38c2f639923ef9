import type { CollectionName, Collections } from '../collections';

type Operator = '==' | 'in' | 'array-contains' | 'array-contains-any' | '<' | '<=' | '>' | '>=' | 'between';

/** A query without its values. Tests derive the composite indexes and the rules' table from these. */
export interface ListShape {
  collection: CollectionName;
  where?: Partial<Record<string, Operator>>;
  orderBy?: Partial<Record<string, 'asc' | 'desc'>>;
  /** For a paged list, the size of a page. */
  limit?: number;
}

export type ListItem<Shape extends ListShape> = Collections[Shape['collection']];

type ValueFor<Value, Op> = Op extends 'in'
  ? readonly Value[]
  : Op extends 'between'
    ? readonly [Value, Value]
    : Op extends 'array-contains'
      ? Value extends readonly (infer Element)[]
        ? Element
        : never
      : Value;

export type ListValues<Shape extends ListShape> = {
  [Field in keyof Shape['where']]: ValueFor<ListItem<Shape>[Field & keyof ListItem<Shape>], Shape['where'][Field]>;
};

type PerField<Name extends CollectionName, Value> = Partial<Record<keyof Collections[Name] & string, Value>>;

export const listOf = <
  Name extends CollectionName,
  const Where extends PerField<Name, Operator> = Record<never, never>,
>(
  collection: Name,
  { where, orderBy, limit }: { where?: Where; orderBy?: PerField<Name, 'asc' | 'desc'>; limit?: number } = {},
) => ({ collection, where: (where ?? {}) as Where, orderBy: orderBy as ListShape['orderBy'], limit });

export type Filter = [field: string, operator: Exclude<Operator, 'between'>, value: unknown];

/** Firestore's limit for `in` and `array-contains-any`. */
export const MOST_ALTERNATIVES = 30;

/** The shape's filters with their values. Both ends of `between` are included. */
export const filtersOf = (shape: ListShape, values: Record<string, unknown>): Filter[] =>
  Object.entries(shape.where ?? {}).flatMap(([field, operator = '==']): Filter[] => {
    if (operator !== 'between') return [[field, operator, values[field]]];
    const [low, high] = values[field] as [unknown, unknown];
    return [
      [field, '>=', low],
      [field, '<=', high],
    ];
  });
