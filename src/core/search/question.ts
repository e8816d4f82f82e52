import { CATEGORY_TABLE, type Topic } from '@/core/categories';
import type { FilterSettings } from '@/core/filters';

/** What one search asks for, wherever it is aimed. YouTube takes one topic at a time. */
export interface Question extends Omit<FilterSettings, 'categories' | 'radiusKm'> {
  topic: Topic | null;
  live: boolean;
}

/** YouTube reads `|` as OR and a leading `-` as NOT, and ignores case and spacing. */
function plainWords(text: string): string {
  const words = text.toLowerCase().split(/[\s|]+/);
  return words
    .map((word) => word.replace(/^-+/, ''))
    .filter(Boolean)
    .join(' ');
}

export function topicsOf({ categories }: FilterSettings): Topic[] {
  return [...new Set(categories)].filter((category) => category !== 'live');
}

function questionFor(filters: FilterSettings, topic: Topic | null): Question {
  const { categories, keyword, order, uploaded, length, language, safeSearch } = filters;
  const live = categories.includes('live');
  return {
    topic,
    live,
    keyword: plainWords(keyword),
    order,
    uploaded,
    length,
    language,
    safeSearch,
  };
}

/** What Apply, a tap, a place and "Search this area" ask: one search for each topic. */
export function fullQuestions(filters: FilterSettings): Question[] {
  const topics = topicsOf(filters);
  return (topics.length > 0 ? topics : [null]).map((topic) => questionFor(filters, topic));
}

/** The search without a topic, unless the device couldn't tell any chosen topic in its answer. */
export function broadQuestion(filters: FilterSettings): Question | null {
  const recognisable = topicsOf(filters).some((topic) => CATEGORY_TABLE[topic].recognises);
  return recognisable ? questionFor(filters, null) : null;
}

/** The one search that a pan may spend. */
export function panQuestion(filters: FilterSettings): Question | null {
  const [first = null, ...others] = fullQuestions(filters);
  return others.length === 0 ? first : broadQuestion(filters);
}

/** Answers with one scope can stand in for each other. "Past week" stays a name, so it lasts. */
export function scopeOf(question: Question): string {
  const { topic, live, keyword, order, uploaded, length, language, safeSearch } = question;
  const dates = typeof uploaded === 'string' ? uploaded : [uploaded.from, uploaded.to];
  return JSON.stringify([topic, live, keyword, order, dates, length, language, safeSearch]);
}
