export type Script = 'latin' | 'arabic' | 'coptic';

export interface ScriptRun {
  script: Script;
  text: string;
}

const ARABIC_CHARACTERS = '\\u0600-\\u06FF\\u0750-\\u077F\\u08A0-\\u08FF\\uFB50-\\uFDFF\\uFE70-\\uFEFC';
/** The Coptic block, and the Demotic letters that Unicode keeps in the Greek block. */
const COPTIC_CHARACTERS = '\\u2C80-\\u2CFF\\u03E2-\\u03EF';
/** Spaces, joiners, bidi controls and combining marks, such as the jinkim, stay in the preceding run. */
const INHERITED_CHARACTERS = '\\s\\u200C-\\u200F\\u2066-\\u2069\\u0300-\\u036F\\uFE20-\\uFE2F';
/** The Arabic fonts also draw ASCII digits and sentence punctuation. The Coptic font does not. */
const ARABIC_PUNCTUATION = '0-9.,:!«»';

const RUN_PATTERN = new RegExp(
  `([${ARABIC_CHARACTERS}][${ARABIC_CHARACTERS}${INHERITED_CHARACTERS}${ARABIC_PUNCTUATION}]*)` +
    `|([${COPTIC_CHARACTERS}][${COPTIC_CHARACTERS}${INHERITED_CHARACTERS}]*)` +
    `|[^${ARABIC_CHARACTERS}${COPTIC_CHARACTERS}]+`,
  'g',
);

/** Splits `text` into runs that one bundled font can draw. A phone has no font fallback list. */
export function splitScriptRuns(text: string): ScriptRun[] {
  return Array.from(text.matchAll(RUN_PATTERN), ([runText, arabicText, copticText]): ScriptRun => {
    if (arabicText) return { script: 'arabic', text: runText };
    return { script: copticText ? 'coptic' : 'latin', text: runText };
  });
}

const SCRIPTS_BY_HEIGHT: Script[] = ['arabic', 'coptic'];

/** Returns the tallest script in `text`. It sets the paragraph's metrics, so that no mark is clipped. */
export function getParagraphScript(text: string): Script {
  const runs = splitScriptRuns(text);
  return SCRIPTS_BY_HEIGHT.find((script) => runs.some((run) => run.script === script)) ?? 'latin';
}
