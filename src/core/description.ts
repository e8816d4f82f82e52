import { findLinks } from './links/find-links';
import { readStartTime } from './links/start-time';

/** A run of a description's text, which may lead to an address or to a time in the video. */
export interface Span {
  text: string;
  url?: string;
  seconds?: number;
}

export type DescriptionBlock =
  | { kind: 'paragraph'; spans: Span[] }
  | { kind: 'chapter'; time: string; seconds: number; title: string };

const TIMESTAMP = /(?<![\w:])((?:\d{1,3}:[0-5]?\d|\d{1,3}):[0-5]\d)(?!:?\w|\s?[ap]\.?m\b)/i;
const BULLETS = /^[\s\-–—•·|:()[\]]+/;

function timeSpans(text: string, durationSec: number | null): Span[] {
  return text.split(TIMESTAMP).map((part, index) => {
    if (index % 2 === 0 || durationSec === null) return { text: part };
    const seconds = readStartTime(part).startSec ?? 0;
    return seconds < durationSec ? { text: part, seconds } : { text: part };
  });
}

function lineSpans(line: string, durationSec: number | null): Span[] {
  const spans: Span[] = [];
  let rest = line;
  // An uploader's text may open web pages, and no other app's scheme.
  for (const url of findLinks(line).filter((link) => /^https?:/i.test(link))) {
    const text = [url, url.replace('https://', '')].find((written) => rest.includes(written));
    if (!text) continue;
    const at = rest.indexOf(text);
    spans.push(...timeSpans(rest.slice(0, at), durationSec), { text, url });
    rest = rest.slice(at + text.length);
  }
  return [...spans, ...timeSpans(rest, durationSec)].filter(({ text }) => text !== '');
}

/** A line that starts with a time, and leads nowhere else. */
function toChapter(spans: Span[]): DescriptionBlock | null {
  const [first, ...words] = spans.filter(({ text }) => text.replace(BULLETS, '') !== '');
  const isPlain = words.every(({ url, seconds }) => !url && seconds === undefined);
  if (first?.seconds === undefined || !isPlain) return null;
  const title = words.map(({ text }) => text).join('');
  return {
    kind: 'chapter',
    time: first.text,
    seconds: first.seconds,
    title: title.replace(BULLETS, '').trim(),
  };
}

/** Finds a description's chapters, times and links. A time past the video's end stays text. */
export function readDescription(text: string, durationSec: number | null): DescriptionBlock[] {
  const blocks: DescriptionBlock[] = [];
  let paragraph: Span[] | null = null;
  for (const line of text.split('\n')) {
    const spans = lineSpans(line.trim(), durationSec);
    const chapter = toChapter(spans);
    if (chapter) blocks.push(chapter);
    if (chapter || spans.length === 0) {
      paragraph = null;
    } else if (paragraph) {
      paragraph.push({ text: '\n' }, ...spans);
    } else {
      paragraph = spans;
      blocks.push({ kind: 'paragraph', spans });
    }
  }
  return blocks;
}
