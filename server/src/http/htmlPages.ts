import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { memoize } from 'es-toolkit';
import express, {
  Router,
  type ErrorRequestHandler,
  type Response,
} from 'express';
import Handlebars from 'handlebars';
import { prepareErrorResponse } from './errorHandler.ts';

const SERVER_DIRECTORY = join(import.meta.dirname, '../..');
const TEMPLATE_DIRECTORY = join(SERVER_DIRECTORY, 'templates');
const DEFAULT_POLICY =
  "default-src 'self'; base-uri 'none'; frame-ancestors 'none'";

export interface HtmlPage {
  html: string;
  /** Replaces the default, which allows this server's resources alone. */
  contentSecurityPolicy?: string;
  /** Replaces other security headers. */
  headers?: Record<string, string>;
}

interface PageValues {
  title: string;
  /** Open Graph data, for the link preview in WhatsApp. */
  preview?: { description: string; imageUrl: string | null };
  [name: string]: unknown;
}

const loadTemplate = memoize((path: string) =>
  Handlebars.compile(readFileSync(path, 'utf8'), { strict: true }),
);

/** Renders `<name>.hbs` inside the branded layout, escaping every value. */
export function renderPage(
  name: string,
  values: PageValues,
  templateDirectory: string = TEMPLATE_DIRECTORY,
): HtmlPage {
  const content = loadTemplate(join(templateDirectory, `${name}.hbs`))(values);
  const html = loadTemplate(join(TEMPLATE_DIRECTORY, 'layout.hbs'))({
    title: values.title,
    preview: values.preview,
    content,
  });
  return { html };
}

export interface Notice {
  tone: 'success' | 'warning' | 'error';
  title: string;
  message: string;
  action?: { label: string; url: string };
}

export function renderNoticePage(notice: Notice): HtmlPage {
  return renderPage('notice', { action: null, ...notice });
}

export function sendPage(response: Response, page: HtmlPage): void {
  response
    .set(
      'Content-Security-Policy',
      page.contentSecurityPolicy ?? DEFAULT_POLICY,
    )
    .set('Cache-Control', 'no-store')
    .set(page.headers ?? {})
    .send(page.html);
}

/** Answers a browser with a page, where the API would answer with JSON. */
export const handlePageError: ErrorRequestHandler = (
  error: Error,
  _request,
  response,
  next,
) => {
  if (response.headersSent) return next(error);
  const { status, message } = prepareErrorResponse(response, error);
  const title =
    status === 404 ? "This link doesn't work" : 'Something went wrong';
  sendPage(response, renderNoticePage({ tone: 'error', title, message }));
};

export function createPageAssetRouter(): Router {
  const require = createRequire(import.meta.url);
  const fontDirectories = ['inter', 'poppins'].map((family) =>
    dirname(require.resolve(`@expo-google-fonts/${family}/package.json`)),
  );
  return Router()
    .use(
      '/static',
      express.static(join(SERVER_DIRECTORY, 'public'), { maxAge: '1h' }),
    )
    .use(
      '/static/fonts',
      fontDirectories.map((directory) =>
        express.static(directory, { maxAge: '30d' }),
      ),
    );
}
