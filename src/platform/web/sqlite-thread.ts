import type { Query, SqlValue } from '@/ports/sql';

import type { SqliteReply, SqliteRequest } from './sqlite-messages';

const WORKER_URL = '/vendor/sqlite/worker.js';

export interface SqliteThread {
  send: (request: SqliteRequest) => Promise<unknown[]>;
  query: Query;
  /** Ends the worker at once. Every request fails from then on, those under way included. */
  stop: () => void;
}

/** The page's end of `sqlite-worker.ts`. */
export function startSqliteThread(): SqliteThread {
  const worker = new window.Worker(WORKER_URL, { type: 'module' });
  const waiting: ((reply: SqliteReply) => void)[] = [];
  let stopped: SqliteReply | undefined;

  function stop(): void {
    worker.terminate();
    stopped = { error: 'The SQLite worker has stopped' };
    for (const settle of waiting.splice(0)) settle(stopped);
  }

  async function send(request: SqliteRequest): Promise<unknown[]> {
    worker.postMessage(request);
    const reply = stopped ?? (await new Promise<SqliteReply>((settle) => waiting.push(settle)));
    if ('error' in reply) throw new Error(reply.error);
    return reply.rows;
  }

  worker.onmessage = ({ data }: MessageEvent<SqliteReply>) => waiting.shift()?.(data);
  worker.onerror = stop;

  return {
    send,
    query: <Row>(sql: string, params: readonly SqlValue[] = []) =>
      send({ type: 'query', sql, params }) as Promise<Row[]>,
    stop,
  };
}
