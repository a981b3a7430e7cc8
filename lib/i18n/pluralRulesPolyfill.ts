// Hermes lacks Intl.PluralRules. Without it, i18next uses only the `one` and `other` forms.
import 'intl-pluralrules';

/** The polyfill passes its options to `Intl.NumberFormat`, and selects `other` for any grouped count such as "1,003". */
const NUMBER_OPTIONS: Intl.NumberFormatOptions = { useGrouping: false };

class UngroupedPluralRules extends Intl.PluralRules {
  constructor(locales?: Intl.LocalesArgument, options?: Intl.PluralRulesOptions) {
    super(locales, { ...options, ...NUMBER_OPTIONS });
  }
}

Object.assign(Intl, { PluralRules: UngroupedPluralRules });
