import { unescape } from 'es-toolkit';
import type { TestServer } from './testServer.ts';

/** Decodes the entities, so use the raw response to test escaping. */
export async function fetchPageHtml(server: TestServer, path: string) {
  const { text } = await server.guest.get(path).expect(200);
  return unescape(text.replaceAll('&#x3D;', '=').replaceAll('&#x27;', "'"));
}

/** The text of the page's `main` element, with single spaces. */
export async function fetchPageText(server: TestServer, path: string) {
  const [mainHtml] = (await fetchPageHtml(server, path)).match(
    /<main.*<\/main>/s,
  );
  return mainHtml.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}
