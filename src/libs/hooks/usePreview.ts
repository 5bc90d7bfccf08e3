import { skipToken, useQuery } from '@tanstack/react-query';
import { createPreview } from '../../api';

/** Reads the link in `text` once. Each read reaches the store and counts against a rate limit. */
export function usePreview(text: string) {
  return useQuery({
    queryKey: ['preview', text],
    queryFn: text ? async () => (await createPreview({ body: { text } })).data : skipToken,
    staleTime: Infinity,
    gcTime: 0,
    refetchOnWindowFocus: false,
    refetchOnReconnect: query => query.state.data === undefined,
    meta: { persist: false },
  });
}
