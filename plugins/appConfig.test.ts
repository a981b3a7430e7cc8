import getAppConfig from '@/app.config';
import { BRAND_COLORS, THEME_COLORS } from '@/constants/colors';
import { UI_LANGUAGES } from '@/lib/i18n/languages';

const getPluginOptions = (name: string) => getAppConfig().plugins?.find((plugin) => plugin[0] === name)?.[1];

describe('server address', () => {
  const setEnvironment = (mode: string, serverUrl: string) =>
    Object.assign(process.env, { NODE_ENV: mode, EXPO_PUBLIC_SERVER_URL: serverUrl });

  afterEach(() => setEnvironment('test', ''));

  it.each(['', 'http://library.example.org', 'library.example.org', 'https://'])(
    'refuses "%s" in a release build',
    (serverUrl) => {
      setEnvironment('production', serverUrl);

      expect(getAppConfig).toThrow('requires an https URL in EXPO_PUBLIC_SERVER_URL');
    },
  );

  it.each([
    ['https://library.example.org', 'production'],
    ['http://127.0.0.1:3000', 'development'],
  ])('accepts %s in %s', (serverUrl, mode) => {
    setEnvironment(mode, serverUrl);

    expect(getAppConfig).not.toThrow();
  });
});

it('adopts the scene life cycle that the iOS 27 SDK requires', () => {
  expect(getPluginOptions('expo-build-properties')).toEqual({ ios: { enableSceneSupport: true } });
});

it('declares every interface language and leaves mirroring to the app', () => {
  expect(getPluginOptions('expo-localization')).toEqual({ supportsRTL: false, supportedLocales: UI_LANGUAGES });
});

it("omits the router's developer page", () => {
  expect(getPluginOptions('expo-router')).toEqual({ sitemap: false });
});

it("gives the splash screen the themes' background colors", () => {
  expect(getPluginOptions('expo-splash-screen')).toMatchObject({
    backgroundColor: THEME_COLORS.light.background,
    dark: { backgroundColor: THEME_COLORS.night.background },
  });
});

it('gives the adaptive icon the brand color', () => {
  expect(getAppConfig().android?.adaptiveIcon?.backgroundColor).toBe(BRAND_COLORS.burgundy);
});
