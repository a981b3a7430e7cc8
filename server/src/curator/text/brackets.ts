const BRACKET_PAIRS = [
  ['(', ')'],
  ['[', ']'],
  ['{', '}'],
  ['«', '»'],
] as const;

/** The context looks past one adjacent bracket, as in a nested pair. */
const CONTEXT_LENGTH = 2;
const WORD_END = /[\p{L}\p{M}\p{N}][()[\]]?$/u;
const WORD_START = /^[()[\]]?[\p{L}\p{N}]/u;
/** The first parenthesis of "word( text )", which has its space on the wrong side. A list marker is one character. */
const ATTACHED_OPENING = /(?<=[\p{L}\p{M}]{2})[()](?= [\p{L}\p{N}][^()\n]*[()](?![\p{L}\p{N}]))/gu;

/**
 * Decides from its context whether each bracket opens or closes. In right-to-left text the stored character does not
 * tell: producers store either the logical bracket or its mirror image, and PDFium mirrors only some of them.
 */
export function orientBrackets(text: string): string {
  return BRACKET_PAIRS.reduce((result, [opening, closing]) => orientPair(result, opening, closing), text);
}

function orientPair(text: string, opening: string, closing: string): string {
  const attachedOpeningIndexes = new Set(Array.from(text.matchAll(ATTACHED_OPENING), ({ index }) => index));
  let isOpen = false;
  return text.replace(new RegExp(`[\\${opening}\\${closing}]`, 'g'), (_bracket, index: number) => {
    const followsWord = WORD_END.test(text.substring(index - CONTEXT_LENGTH, index));
    const precedesWord = WORD_START.test(text.substring(index + 1, index + 1 + CONTEXT_LENGTH));
    // A bracket that touches a word on both sides or on neither alternates with the previous one.
    const isAmbiguous = followsWord === precedesWord || attachedOpeningIndexes.has(index);
    isOpen = isAmbiguous ? !isOpen : precedesWord;
    return isOpen ? opening : closing;
  });
}
