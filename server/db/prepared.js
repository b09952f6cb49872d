import { isSqlite } from './dialects.js';

const statementNames = new Map();

/** The name that a connection keeps this SQL under, if `prepared` compiled it. */
export const statementNameOf = (sql) => statementNames.get(sql);

function compile(db, build, names) {
  const slots = names.map((name) => [name, Symbol(name)]);
  const query = build(db, Object.fromEntries(slots)).compile();
  if (!statementNames.has(query.sql)) {
    statementNames.set(query.sql, `statement${statementNames.size}`);
  }
  return query;
}

/**
 * For the queries that most requests run, since building one costs more than
 * running it. `build(db, values)` is called once, with stand-ins for the values,
 * so it must pass them on unread. Returns `run(db, values)`, for the rows.
 */
export function prepared(build) {
  const compiled = new Map();

  return async function run(db, values) {
    const names = Object.keys(values);
    const key = `${isSqlite(db)} ${names}`;
    if (!compiled.has(key)) compiled.set(key, compile(db, build, names));

    const query = compiled.get(key);
    const parameters = query.parameters.map((value) =>
      typeof value === 'symbol' ? values[value.description] : value
    );
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}
