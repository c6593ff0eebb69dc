import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Like `inArray`, but with one array parameter, which is faster and has no limit on `ids`. */
export function isAnyOf(column: SQLWrapper, ids: string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}
