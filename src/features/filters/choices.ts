import type { FilterSettings } from '@/core/filters';

import type { UploadedChoice } from './use-filter-form';

export type Choices<T> = readonly (readonly [value: T, label: string])[];

export const ORDERS: Choices<FilterSettings['order']> = [
  ['relevance', 'Relevance'],
  ['viewCount', 'View count'],
  ['date', 'Date'],
];

export const UPLOAD_TIMES: Choices<UploadedChoice> = [
  ['any', 'Any time'],
  ['day', 'Past day'],
  ['week', 'Past week'],
  ['month', 'Past month'],
  ['year', 'Past year'],
  ['range', 'Date range'],
];

export const LENGTHS: Choices<FilterSettings['length']> = [
  ['any', 'Any length'],
  ['short', 'Under 4 min'],
  ['medium', '4–20 min'],
  ['long', 'Over 20 min'],
];

export const SAFE_SEARCH_LEVELS: Choices<FilterSettings['safeSearch']> = [
  ['none', 'Off'],
  ['moderate', 'Moderate'],
  ['strict', 'Strict'],
];

export const LANGUAGES: Choices<FilterSettings['language']> = [
  [null, 'Any language'],
  ['ar', 'Arabic'],
  ['bn', 'Bengali'],
  ['zh-Hans', 'Chinese, simplified'],
  ['zh-Hant', 'Chinese, traditional'],
  ['nl', 'Dutch'],
  ['en', 'English'],
  ['fr', 'French'],
  ['de', 'German'],
  ['el', 'Greek'],
  ['hi', 'Hindi'],
  ['id', 'Indonesian'],
  ['it', 'Italian'],
  ['ja', 'Japanese'],
  ['ko', 'Korean'],
  ['fa', 'Persian'],
  ['pl', 'Polish'],
  ['pt', 'Portuguese'],
  ['ru', 'Russian'],
  ['es', 'Spanish'],
  ['sw', 'Swahili'],
  ['sv', 'Swedish'],
  ['th', 'Thai'],
  ['tr', 'Turkish'],
  ['uk', 'Ukrainian'],
  ['ur', 'Urdu'],
  ['vi', 'Vietnamese'],
];
