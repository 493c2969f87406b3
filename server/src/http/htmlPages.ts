import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import express, {
  Router,
  type ErrorRequestHandler,
  type Response,
} from 'express';
import { prepareErrorResponse } from './errorHandler.ts';
import { renderTemplate } from './templates.ts';

const PUBLIC_DIRECTORY = join(import.meta.dirname, '../../public');

export const DEFAULT_POLICY =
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
  [name: string]: unknown;
}

/** Renders `<name>.hbs` in the one-column layout of payments and notices. */
export function renderPage(
  name: string,
  values: PageValues,
  templateDirectory?: string,
): HtmlPage {
  const content = renderTemplate(name, values, templateDirectory);
  return { html: renderTemplate('layout', { title: values.title, content }) };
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

/** Answers a browser's navigation with a page, and leaves other requests to the next handler. */
export const handleNavigationError: ErrorRequestHandler = (
  error: Error,
  request,
  response,
  next,
) => {
  if (request.accepts('json', 'html') !== 'html') return next(error);
  return handlePageError(error, request, response, next);
};

export function createPageAssetRouter(): Router {
  const require = createRequire(import.meta.url);
  const fontDirectories = ['inter', 'poppins'].map((family) =>
    join(
      dirname(require.resolve(`@fontsource/${family}/package.json`)),
      'files',
    ),
  );
  return Router()
    .use('/static', express.static(PUBLIC_DIRECTORY, { maxAge: '1h' }))
    .use(
      '/static/fonts',
      fontDirectories.map((directory) =>
        express.static(directory, { maxAge: '30d' }),
      ),
    );
}
