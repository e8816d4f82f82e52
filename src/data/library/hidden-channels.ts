import { timestamp, type LibraryDependencies } from './dependencies';
import { mayKeep } from './entry-rows';

export interface HiddenChannel {
  channelId: string;
  /** Null once blanked under the 30-day rule, until it is fetched again. */
  title: string | null;
}

export interface HiddenChannelStore {
  list: () => Promise<HiddenChannel[]>;
  hide: (channel: HiddenChannel) => Promise<void>;
  show: (channelId: string) => Promise<void>;
}

export function createHiddenChannelStore({ db, now }: LibraryDependencies): HiddenChannelStore {
  return {
    async list() {
      const rows = await db.query<HiddenChannel & { titleFetchedAt: string | null }>(
        'SELECT * FROM HiddenChannel ORDER BY rowid',
      );
      return rows.map(({ channelId, title, titleFetchedAt }) => ({
        channelId,
        title: mayKeep(titleFetchedAt, now()) ? title : null,
      }));
    },
    async hide({ channelId, title }) {
      const values = [channelId, title, timestamp(now)];
      await db.write((query) => query('REPLACE INTO HiddenChannel VALUES (?, ?, ?)', values));
    },
    async show(channelId) {
      const sql = 'DELETE FROM HiddenChannel WHERE channelId = ?';
      await db.write((query) => query(sql, [channelId]));
    },
  };
}
