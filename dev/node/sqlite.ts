import Sqlite from 'better-sqlite3';
import { rmSync } from 'node:fs';
import { join } from 'node:path';

import type { Databases, Query, SqlFile, SqlValue } from '@/ports/sql';

export interface NodeSqlFile extends SqlFile {
  close: () => void;
}

/** Real SQLite under Node, for tests and benchmarks. */
export function openNodeSqlFile(path = ':memory:', options?: Sqlite.Options): NodeSqlFile {
  const connection = new Sqlite(path, options);
  const statements = new Map<string, Sqlite.Statement>();

  const query: Query = async <Row>(sql: string, params: readonly SqlValue[] = []) => {
    const statement = statements.get(sql) ?? connection.prepare(sql);
    statements.set(sql, statement);
    if (statement.reader) return statement.all(...params) as Row[];
    statement.run(...params);
    return [];
  };

  return { withConnection: (work) => work(query), close: () => connection.close() };
}

/** Files in `folder`, or in memory without one. Opening one again finds what it held. */
export function createNodeDatabases(folder?: string): Databases {
  const pathOf = (name: string): string | undefined => folder && join(folder, name);
  let user: NodeSqlFile | undefined;
  let cache: NodeSqlFile | undefined;
  return {
    openUser: async () => (user ??= openNodeSqlFile(pathOf('user.db'))),
    openCache: async () => (cache ??= openNodeSqlFile(pathOf('cache.db'))),
    async deleteCache() {
      cache?.close();
      cache = undefined;
      const path = pathOf('cache.db');
      if (path) rmSync(path, { force: true });
    },
  };
}
