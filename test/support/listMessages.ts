import type { UiLanguage } from '@/lib/i18n/languages';
import { RESOURCES } from '@/locales';

const PLURAL_KEY_PATTERN = /^(.*?)(?:_(zero|one|two|few|many|other))?$/;

function flattenMessages(node, keyPrefix: string) {
  return Object.entries(node).flatMap(([name, value]) => {
    if (typeof value !== 'string') return flattenMessages(value, `${keyPrefix}${name}.`);
    const [, key, pluralForm] = PLURAL_KEY_PATTERN.exec(keyPrefix + name);
    return [{ key, pluralForm, text: value }];
  });
}

/** Lists every text of a language as `{ key: 'namespace:path', pluralForm, text }`. */
export function listMessages(language: UiLanguage) {
  return Object.entries(RESOURCES[language]).flatMap(([namespace, messages]) =>
    flattenMessages(messages, `${namespace}:`),
  );
}
