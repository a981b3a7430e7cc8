const BRACKET_PAIRS = [
  ['(', ')'],
  ['[', ']'],
  ['{', '}'],
  ['«', '»'],
] as const;

const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u;

/**
 * Decides from its context whether each bracket opens or closes. In right-to-left text the stored character does not
 * tell: producers store either the logical bracket or its mirror image, and PDFium mirrors only some of them.
 */
export function orientBrackets(text: string): string {
  return BRACKET_PAIRS.reduce((result, [opening, closing]) => orientPair(result, opening, closing), text);
}

function orientPair(text: string, opening: string, closing: string): string {
  let isOpen = false;
  return text.replace(new RegExp(`[\\${opening}\\${closing}]`, 'g'), (_bracket, index: number) => {
    const followsWord = WORD_CHARACTER.test(text.charAt(index - 1));
    const precedesWord = WORD_CHARACTER.test(text.charAt(index + 1));
    // A bracket that touches a word on both sides or on neither alternates with the previous one.
    isOpen = followsWord === precedesWord ? !isOpen : precedesWord;
    return isOpen ? opening : closing;
  });
}
