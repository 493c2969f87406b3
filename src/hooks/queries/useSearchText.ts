import { useState } from 'react';
import { useDebounce } from 'use-debounce';

export const SEARCH_DEBOUNCE_MS = 300;

export interface SearchText {
  text: string;
  setText: (text: string) => void;
  /** The trimmed text once typing has paused; undefined as soon as it is blank. */
  search: string | undefined;
}

export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  const [debouncedText] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  const isBlank = text === '' || debouncedText === '';
  return { text, setText, search: isBlank ? undefined : debouncedText };
}
