import { describe, expect, it } from 'vitest';
import { parseLanguage } from './parseLanguage';

describe('parseLanguage', () => {
  it.each([
    ['AR', 'ar'],
    ['ar-EG', 'ar'],
    ['Arabic', 'ar'],
    ['العربية', 'ar'],
    ['عربى', 'ar'],
    ['الانجليزيه', 'en'],
    ['Coptic', 'cop'],
    ['Koptisch', 'cop'],
    ['Deutsch', 'de'],
    ['francais', 'fr'],
    ['ita', 'it'],
    ['Nederlands', 'nl'],
    ['Other', 'other'],
  ])('reads %s as %s', (text, expectedLanguage) => {
    expect(parseLanguage(text)).toBe(expectedLanguage);
  });

  it.each(['Greek', 'el', 'Arabic/English'])('does not guess a language for %s', (text) => {
    expect(parseLanguage(text)).toBeUndefined();
  });
});
