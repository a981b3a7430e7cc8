export interface WebLink {
  url: string;
  /** The host that a browser will contact, without any user name that could disguise it. */
  host: string;
}

/** Browsers end the authority at a backslash too. */
const WEB_URL_PATTERN = /^(https?):\/\/(?:[^/\\?#]*@)?([^/\\?#@\s]+)(?:[/\\?#]|$)/i;

/** Returns `null` for any scheme but http and https. */
export function parseWebLink(linkTarget: string): WebLink | null {
  const url = linkTarget.trim();
  const [, scheme, host] = WEB_URL_PATTERN.exec(url) ?? [];
  if (scheme === undefined || host === undefined) return null;
  // Android finds no browser for an uppercase scheme.
  return { url: scheme.toLowerCase() + url.slice(scheme.length), host };
}
