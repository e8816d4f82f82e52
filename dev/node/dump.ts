import type { Database } from '@/data/database';
import type { SqlValue } from '@/ports/sql';

function literal(value: SqlValue): string {
  return typeof value === 'string' ? `'${value.replaceAll("'", "''")}'` : `${value ?? 'NULL'}`;
}

/** The SQL that would build the same database: its version, its schema and every row, in order. */
export function dumpDatabase(db: Database): Promise<string> {
  return db.read(async (query) => {
    const [header] = await query<{ user_version: number }>('SELECT * FROM pragma_user_version');
    const statements = [`PRAGMA user_version = ${header?.user_version}`];
    const schema = await query<{ type: string; name: string; sql: string }>(
      "SELECT * FROM sqlite_schema WHERE name NOT LIKE 'sqlite_%' ORDER BY rowid",
    );
    for (const { type, name, sql } of schema) {
      statements.push(sql);
      if (type !== 'table') continue;
      const stored = await query<{ name: string }>('SELECT name FROM pragma_table_info(?)', [name]);
      const columns = stored.map((column) => column.name).join(', ');
      for (const row of await query<object>(`SELECT ${columns} FROM ${name}`)) {
        statements.push(
          `INSERT INTO ${name} VALUES (${Object.values(row).map(literal).join(', ')})`,
        );
      }
    }
    return `${statements.join(';\n')};\n`;
  });
}
