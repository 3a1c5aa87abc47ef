import type {Municipality} from '@guiche/core/api/municipalities';
import {useEffect, useState} from 'react';
import {municipalitiesFacade} from '@/services/facades/municipalities';
import type {ApiError} from '@/services/result';
import {useFacade} from './services';

const TYPING_PAUSE_MS = 200;
const LONGEST_QUERY = 100;

export interface CitySearch {
  /** The last answer's, which stay while the next one loads. */
  cities: Municipality[];
  loading: boolean;
  error: ApiError | null;
  retry(): void;
}

type Answer = Pick<CitySearch, 'cities' | 'error'> & {asked: string};

/** With no text, the municipalities that are available. */
export function useCitySearch(text: string): CitySearch {
  const {search} = useFacade(municipalitiesFacade);
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState<Answer | null>(null);
  const query = text.trim().slice(0, LONGEST_QUERY);
  const asked = `${attempt}:${query}`;

  useEffect(() => {
    let wanted = true;
    async function ask(): Promise<void> {
      const result = await search(query);
      if (!wanted) return;
      setAnswer(
        result.ok
          ? {asked, cities: result.value.items, error: null}
          : {asked, cities: [], error: result.error},
      );
    }
    const timer = setTimeout(ask, query ? TYPING_PAUSE_MS : 0);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [search, query, asked]);

  const loading = answer?.asked !== asked;
  return {
    cities: answer?.cities ?? [],
    loading,
    error: loading ? null : answer.error,
    retry: () => setAttempt(attempt + 1),
  };
}
