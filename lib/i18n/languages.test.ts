import { selectDeviceLanguage } from './languages';

it.each([
  [['ar', 'en'], 'ar'],
  [['sv', null, 'nl', 'de'], 'nl'],
  [['am'], 'en'],
])('selects for the device languages %j the language %s', (languageCodes, expectedLanguage) => {
  expect(selectDeviceLanguage(languageCodes)).toBe(expectedLanguage);
});
