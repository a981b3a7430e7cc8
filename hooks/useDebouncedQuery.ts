import { useDebounce } from 'use-debounce';

const TYPING_DEBOUNCE_MS = 150;

/** Returns the trimmed `typedText` once typing pauses. */
export function useDebouncedQuery(typedText: string): string {
  const [query] = useDebounce(typedText.trim(), TYPING_DEBOUNCE_MS);
  return query;
}
