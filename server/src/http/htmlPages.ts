import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import express, {
  Router,
  type ErrorRequestHandler,
  type Response,
} from 'express';
import { renderText, type LocalizedText } from '../i18n/i18n.ts';
import type { Locale } from '../shared/locales.ts';
import { prepareErrorResponse } from './errorHandler.ts';
import { getRequestLocale } from './requestLocale.ts';
import { renderTemplate, type TemplateOptions } from './templates.ts';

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
  { locale, directory }: TemplateOptions = {},
): HtmlPage {
  const content = renderTemplate(name, values, { locale, directory });
  return {
    html: renderTemplate(
      'layout',
      { title: values.title, content },
      { locale },
    ),
  };
}

export interface Notice {
  tone: 'success' | 'warning' | 'error';
  title: LocalizedText;
  message: LocalizedText;
  action?: { label: LocalizedText; url: string };
}

export function renderNoticePage(
  { tone, title, message, action }: Notice,
  locale: Locale = 'en',
): HtmlPage {
  const values = {
    tone,
    title: renderText(title, locale),
    message: renderText(message, locale),
    action: action && { ...action, label: renderText(action.label, locale) },
  };
  return renderPage('notice', values, { locale });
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
  request,
  response,
  next,
) => {
  if (response.headersSent) return next(error);
  const { status, text } = prepareErrorResponse(response, error);
  const notice: Notice = {
    tone: 'error',
    title: (t) =>
      status === 404 ? t('pages.notFoundTitle') : t('pages.errorTitle'),
    message: text,
  };
  sendPage(response, renderNoticePage(notice, getRequestLocale(request)));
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
