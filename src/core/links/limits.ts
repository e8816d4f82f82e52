/** The longest link that is written or read, in characters. */
export const MAX_LINK_LENGTH = 64_000;

/** Some messaging apps cut a message past this many characters. */
export const SAFE_MESSAGE_LENGTH = 2000;

/** The most that a Trail link may unpack to. */
export const MAX_UNPACKED_BYTES = 1_000_000;

export const LINK_TOO_LONG = 'This is longer than the 64 kB that a link may be.';
