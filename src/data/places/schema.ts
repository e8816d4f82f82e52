/** Whole numbers take three bytes where a real takes eight. */
export const UNITS_PER_DEGREE = 10_000;
export const UNITS_PER_KM = 10;

/** How a key in the `name` table relates to its place. */
export const NAME_FORM = {
  own: 0,
  /** In another language or script, or from another time. */
  other: 1,
  /** A code such as "TX", or another name that is some other city's own. */
  minor: 2,
  /** A name without its first words: "vegas". */
  laterWords: 3,
} as const;

export const GAZETTEER_SCHEMA = `
  CREATE TABLE place (
    id INTEGER PRIMARY KEY, name TEXT NOT NULL, kind INTEGER NOT NULL,
    lat INTEGER NOT NULL, lng INTEGER NOT NULL, reach INTEGER NOT NULL, fame INTEGER NOT NULL,
    city INTEGER, region INTEGER, country INTEGER
  );
  -- Fame is repeated here so that ranking a range of keys reads no other table.
  CREATE TABLE name (
    key TEXT, place INTEGER, form INTEGER NOT NULL, fame INTEGER NOT NULL,
    PRIMARY KEY (key, place)
  ) WITHOUT ROWID;
  -- Answers for the prefixes that start too many keys to rank while someone types.
  CREATE TABLE common_prefix (
    prefix TEXT, place INTEGER, fit INTEGER NOT NULL, score INTEGER NOT NULL,
    PRIMARY KEY (prefix, place)
  ) WITHOUT ROWID;
  -- Places are numbered square by square, which does the work of a spatial index.
  CREATE TABLE cell (id INTEGER PRIMARY KEY, first INTEGER NOT NULL, last INTEGER NOT NULL);
  CREATE TABLE highlight (place INTEGER PRIMARY KEY);
`;
