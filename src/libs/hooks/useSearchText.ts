import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

/** `searchText` is the field's value; `search` is its trimmed form once typing has paused. */
export function useSearchText() {
  const [searchText, setSearchText] = useState('');
  const [search, setSearch] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setSearch(searchText.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [searchText]);

  return { searchText, setSearchText, search };
}
