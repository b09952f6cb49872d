import { SqliteIntrospector } from 'kysely';

/** For a database or any transaction on it. If not, it is PostgreSQL. */
export const isSqlite = (db) => db.introspection instanceof SqliteIntrospector;
