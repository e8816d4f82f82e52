import { useState } from 'react';

import { readDateRange } from '@/core/date-range';
import { DEFAULT_FILTERS, type FilterSettings } from '@/core/filters';

export type UploadedChoice = Extract<FilterSettings['uploaded'], string> | 'range';

/** The filters as they are being edited, with dates as they were typed. */
interface FilterValues extends Omit<FilterSettings, 'uploaded'> {
  uploaded: UploadedChoice;
  from: string;
  to: string;
}

export interface FilterForm {
  values: FilterValues;
  set: <Name extends keyof FilterValues>(name: Name) => (value: FilterValues[Name]) => void;
  reset: () => void;
  isChanged: boolean;
  /** Empty until a submit has failed, so that half a date is not an error. */
  problems: { from?: string | null; to?: string | null };
  /** Gives the filters, or shows the problems and gives null. */
  submit: () => FilterSettings | null;
}

function toValues({ uploaded, ...others }: FilterSettings): FilterValues {
  if (typeof uploaded === 'string') return { ...others, uploaded, from: '', to: '' };
  return { ...others, uploaded: 'range', from: uploaded.from ?? '', to: uploaded.to ?? '' };
}

export function useFilterForm(stored: FilterSettings): FilterForm {
  const [values, setValues] = useState(() => toValues(stored));
  const [problems, setProblems] = useState<FilterForm['problems']>({});

  function update(changes: Partial<FilterValues>): void {
    setValues((current) => ({ ...current, ...changes }));
    setProblems({});
  }

  function submit(): FilterSettings | null {
    const { uploaded, from, to, ...others } = values;
    const filters = { ...others, keyword: others.keyword.trim() };
    if (uploaded !== 'range') return { ...filters, uploaded };

    const { range, problems: found } = readDateRange({ from, to });
    setProblems(found);
    if (found.from || found.to) return null;
    return { ...filters, uploaded: range.from || range.to ? range : 'any' };
  }

  return {
    values,
    set: (name) => (value) => update({ [name]: value }),
    reset: () => update(toValues(DEFAULT_FILTERS)),
    isChanged: JSON.stringify(values) !== JSON.stringify(toValues(stored)),
    problems,
    submit,
  };
}
