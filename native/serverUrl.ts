/** Metro inlines the variable at build time. `app.config.ts` requires https of it in a release build. */
export function getServerUrl(): string {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl)
    throw new Error('EXPO_PUBLIC_SERVER_URL is not set; start Metro with `npm run dev` or set it in .env');
  return serverUrl.replace(/\/+$/, '');
}
