import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { FetchQueryOptions, UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import * as v from 'valibot';

import { parseInput, type ParsedInput } from '@/core/links/parse-input';
import { unpackParam } from '@/core/route-param';
import { useServices } from '@/hooks/services';
import { useDebounced } from '@/hooks/use-debounced';
import type { PlaceSuggestion } from '@/ports/place-search';

import { leaveFor, leaveForSuggestion } from './leave-for';

const DEBOUNCE_MS = 300;
const MIN_CHARACTERS = 2;

interface PlaceSearchState {
  typed: string;
  type: (text: string) => void;
  /** Opens the first answer for what is typed now, without waiting for the debounce. */
  submit: () => void;
  /** What the field held when typing last paused. Null while that is too short to search. */
  input: ParsedInput | null;
  suggestions: UseQueryResult<PlaceSuggestion[]>;
}

function isLongEnough(text: string): boolean {
  return text.trim().length >= MIN_CHARACTERS;
}

function read(text: string, webUrl: string | null): ParsedInput | null {
  return isLongEnough(text) ? parseInput(text, webUrl) : null;
}

export function usePlaceSearch(): PlaceSearchState {
  const { placeSearch, webUrl } = useServices();
  const queryClient = useQueryClient();
  const sharedName = unpackParam(v.string(), useLocalSearchParams().name) ?? '';
  const [typed, setTyped] = useState(sharedName);
  const [settled, setSettled] = useDebounced(typed, DEBOUNCE_MS);

  const searchFor = (text: string): FetchQueryOptions<PlaceSuggestion[]> => ({
    queryKey: ['places', text],
    queryFn: () => placeSearch.search(text),
  });

  const input = useMemo(() => read(settled, webUrl), [settled, webUrl]);
  const suggestions = useQuery({
    ...searchFor(input?.kind === 'text' ? input.text : ''),
    enabled: input?.kind === 'text',
    placeholderData: keepPreviousData,
  });
  const submitted = useMutation({
    mutationFn: (text: string) => queryClient.fetchQuery(searchFor(text)),
  });

  return {
    typed,
    input,
    suggestions,

    type(text) {
      // Typing on withdraws an Enter that is still waiting for the gazetteer, as leaving does.
      submitted.reset();
      setTyped(text);
      if (!isLongEnough(text)) setSettled(text);
    },

    submit() {
      setSettled(typed);
      const now = read(typed, webUrl);
      if (now?.kind === 'destination') leaveFor(now.destination);
      if (now?.kind !== 'text') return;
      submitted.mutate(now.text, { onSuccess: ([first]) => first && leaveForSuggestion(first) });
    },
  };
}
