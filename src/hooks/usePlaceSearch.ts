import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Place } from '../types/api';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

const DEBOUNCE_MS = 200;

/** Searches once typing pauses. A newer query aborts the request of the previous one. */
export function usePlaceSearch(query: string): UseQueryResult<Place[]> {
  const { navigation } = useServices();
  const isOnline = useAppStore('device', (device) => device.isOnline);
  const [debouncedQuery, setDebouncedQuery] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  return useQuery({
    // `isOnline` is part of the key so that a returning connection repeats the search.
    queryKey: ['places', debouncedQuery, isOnline],
    queryFn: ({ signal }) => navigation.searchPlaces(debouncedQuery, signal),
    enabled: debouncedQuery !== '',
    placeholderData: keepPreviousData,
    // Ranking depends on the car's position, so results are not kept.
    gcTime: 0,
  });
}
