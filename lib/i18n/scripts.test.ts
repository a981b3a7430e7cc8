import { assert, property, string } from 'fast-check';

import { getParagraphScript, splitScriptRuns } from './scripts';

it('splits mixed text at each change of script', () => {
  expect(splitScriptRuns('Hymn Ⲧⲉⲛⲟⲩⲱϣⲧ لحن البركة.')).toEqual([
    { script: 'latin', text: 'Hymn ' },
    { script: 'coptic', text: 'Ⲧⲉⲛⲟⲩⲱϣⲧ ' },
    { script: 'arabic', text: 'لحن البركة.' },
  ]);
});

it.each([
  ['Ⲫ̀ⲛⲟⲩϯ Ⲡⲭ̅ⲥ̅', 'coptic'],
  ['فِي الْبَدْءِ', 'arabic'],
])('keeps the marks of %s in one run', (text, script) => {
  expect(splitScriptRuns(text)).toEqual([{ script, text }]);
});

it('loses no character', () => {
  const joinRuns = (text) => splitScriptRuns(text).reduce((joinedText, run) => joinedText + run.text, '');

  assert(
    property(string({ unit: 'binary' }), (text) => void expect(joinRuns(text)).toBe(text)),
    { seed: 1 },
  );
});

it('gives an English paragraph with an Arabic word the Arabic metrics', () => {
  expect(getParagraphScript('Book of Agpeya - كتاب الأجبية')).toBe('arabic');
});
