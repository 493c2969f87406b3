import express, { Router } from 'express';
import { crossOriginResourcePolicy } from 'helmet';
import type { Context } from '../../context.ts';
import { ARTWORK_MEDIA_DIRECTORY } from './artwork.ts';

/** A media file's content never changes, so it is served as immutable. */
export function createMediaRouter({ config }: Context): Router {
  return Router().use(
    '/media',
    crossOriginResourcePolicy({ policy: 'cross-origin' }),
    [config.mediaDirectory, ARTWORK_MEDIA_DIRECTORY].map((directory) =>
      express.static(directory, {
        immutable: true,
        maxAge: '1y',
        index: false,
        redirect: false,
      }),
    ),
  );
}
