import { foldCharacter } from './foldCharacter';

/** The shortest full-text query, counted after folding. */
export const MIN_QUERY_LENGTH = 2;

/** A hyphen that splits a word at the end of a line, with the line break. */
const LINE_END_HYPHEN_PATTERN = /[-\u00AD\u2010][ \t\r]*\n\s*(?=\p{Ll})/gu;
const WORD_END_PATTERN = /[\p{L}\p{M}]/u;
const SOFT_HYPHEN = '\u00AD';

/** The Arabic vocative يا as the last word, alone or behind the conjunction و or ف. */
const VOCATIVE_PATTERN = /(?:^| )[وف]?يا$/;
const VOCATIVE_PATTERN_LENGTH = 4;
const VOCATIVE_LAST_LETTER = 'ا';

/** Overwrites line-end hyphenation with soft hyphens, which fold to nothing, so offsets stay valid. */
function joinHyphenatedWords(text: string): string {
  return text.replace(LINE_END_HYPHEN_PATTERN, (hyphenation, offset: number) =>
    WORD_END_PATTERN.test(text.charAt(offset - 1)) ? SOFT_HYPHEN.repeat(hyphenation.length) : hyphenation,
  );
}

function endsWithVocative(characters: string[]): boolean {
  return (
    characters[characters.length - 1] === VOCATIVE_LAST_LETTER &&
    VOCATIVE_PATTERN.test(characters.slice(-VOCATIVE_PATTERN_LENGTH).join(''))
  );
}

/**
 * Returns the form in which text is compared: lowercase letters and digits without diacritics, with
 * one space between words. The space after يا is dropped, since يا رب and يارب are both common.
 *
 * `sourceOffsets`, if given, receives the offset in `text` of each character of the result.
 */
export function foldText(text: string, sourceOffsets?: number[]): string {
  const source = joinHyphenatedWords(text);
  const characters: string[] = [];
  let isAfterWord = false;

  for (let offset = 0; offset < source.length; offset += 1) {
    const expansion = foldCharacter(source.charCodeAt(offset));
    for (let index = 0; index < expansion.length; index += 1) {
      const character = expansion.charAt(index);
      if (character === ' ') {
        isAfterWord = characters.length > 0;
        continue;
      }
      if (isAfterWord && !endsWithVocative(characters)) {
        characters.push(' ');
        sourceOffsets?.push(offset);
      }
      isAfterWord = false;
      characters.push(character);
      sourceOffsets?.push(offset);
    }
  }
  return characters.join('');
}

/** Returns the folded `query`, or null if that is shorter than `MIN_QUERY_LENGTH`. */
export function foldQuery(query: string): string | null {
  const foldedQuery = foldText(query);
  return foldedQuery.length < MIN_QUERY_LENGTH ? null : foldedQuery;
}
