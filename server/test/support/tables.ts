import type { Surroundings } from './surroundings';

async function tableNames({ sql }: Surroundings): Promise<string[]> {
  const rows = await sql(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> 'migrations'",
  );
  return rows.map(({ tablename }) => String(tablename));
}

export async function emptyTables(world: Surroundings): Promise<void> {
  await world.sql((await tableNames(world)).map((name) => `delete from ${name};`).join(''));
}

/** Each row of each table, whichever tables there are, as "table {json}". */
export async function everyRow(world: Surroundings): Promise<string[]> {
  const selects = (await tableNames(world)).map(
    (name) => `select '${name} ' || to_json(${name}) as line from ${name}`,
  );
  return (await world.sql(selects.join(' union all '))).map(({ line }) => String(line)).sort();
}
