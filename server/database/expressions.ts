import {sql, type Expression} from 'kysely';

/** `column = ANY(values)`. Unlike `IN`, it accepts an empty list and takes one parameter for any length. */
export function isAnyOf(column: string, values: string[] | number[] | Buffer[]): Expression<boolean> {
  return sql<boolean>`${sql.ref(column)} = ANY(${values})`;
}
