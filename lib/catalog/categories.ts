import type { TFunction } from 'i18next';

import { foldText } from '@/lib/search/foldText';
import { RESOURCES } from '@/locales';

type CategoryKey = keyof typeof RESOURCES.en.catalog.categories;

/** Names that curators commonly use, besides each category's key and its translations. */
const CATEGORY_ALIASES: [CategoryKey, string[]][] = [
  ['spirituality', ['Spiritual', 'Spiritual Books', 'كتب روحية']],
  ['patristics', ['Patrology', 'Fathers', 'Fathers of the Church', 'أقوال الآباء']],
  ['liturgy', ['Liturgies', 'Liturgical', 'Rites', 'طقوس']],
  ['prayers', ['Prayer', 'Agpeya', 'صلوات', 'الأجبية']],
  ['saints', ['Lives of Saints', "Saints' Lives", 'Hagiography', 'سير قديسين']],
  ['bible', ['The Bible', 'Scripture', 'Scriptures']],
  ['bible_commentary', ['Bible Commentaries', 'Commentary', 'Commentaries', 'تفاسير']],
  ['doctrine', ['Theology', 'Dogma', 'لاهوت', 'عقيدة']],
  ['church_history', ['History', 'تاريخ']],
  ['monasticism', ['Monastic Life', 'الرهبنة']],
  ['coptic_language', ['لغة قبطية']],
  ['hymns', ['Hymn', 'Hymnology', 'Praises', 'Psalmody', 'ألحان', 'تسبحة']],
  ['sermons', ['Sermon', 'Homilies']],
  ['family_youth', ['Family', 'Youth']],
  ['service', ['Sunday School', 'مدارس الأحد']],
];

function foldCategoryName(name: string): string {
  return foldText(name.replaceAll('&', ' and '));
}

const KEYS_BY_FOLDED_NAME = new Map(
  CATEGORY_ALIASES.flatMap(([key, aliases]) => {
    const translations = Object.values(RESOURCES).map(({ catalog }) => catalog.categories[key]);
    return [key, ...aliases, ...translations].map((name) => [foldCategoryName(name), key] as const);
  }),
);

/** Returns the same value for every spelling and translation of one category. */
export function getCategoryId(category: string): string {
  const foldedName = foldCategoryName(category);
  return KEYS_BY_FOLDED_NAME.get(foldedName) ?? foldedName;
}

/** An unknown category is returned as the curator wrote it. */
export function translateCategory(category: string, t: TFunction<'catalog'>): string {
  const key = KEYS_BY_FOLDED_NAME.get(foldCategoryName(category));
  return key ? t(`categories.${key}`) : category;
}
