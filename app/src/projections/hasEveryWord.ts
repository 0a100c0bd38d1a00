import { fold } from '../repositories/searchText';

/** Whether the text holds each word that was typed, whatever its case and accents. */
export function hasEveryWord(text: string, typed: string): boolean {
  const folded = fold(text);
  return fold(typed)
    .split(/\s+/)
    .every(word => folded.includes(word));
}
