import type { Config } from '../config.ts';

/** Builds a link that opens the app at `path`, such as `bookings/<id>`. */
export function buildAppLink({ appLinkPrefix }: Config, path: string): string {
  return appLinkPrefix + path;
}

/** Opens `url` in the Android app `packageName`. No other app can receive it. */
export function buildAndroidIntentLink(url: URL, packageName: string): string {
  const scheme = url.protocol.replace(':', '');
  return `intent://${url.host}${url.pathname}${url.search}#Intent;scheme=${scheme};package=${packageName};end`;
}
