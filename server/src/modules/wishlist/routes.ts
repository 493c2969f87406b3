import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { createPageSchema, toSinglePage } from '../../http/pagination.ts';
import { packageSummarySchema } from '../catalogue/schemas.ts';
import { addToWishlist, listWishlist, removeFromWishlist } from './wishlist.ts';

export const wishlistRoutes: Route[] = [
  defineRoute({
    operationId: 'listWishlist',
    summary: 'List all the saved packages, newest first',
    method: 'get',
    path: '/me/wishlist',
    access: 'user',
    tags: ['Wishlist', 'Packages'],
    response: createPageSchema(packageSummarySchema),
    handle: async (context, { session }) =>
      toSinglePage(await listWishlist(context, session.userId)),
  }),
  defineRoute({
    operationId: 'addToWishlist',
    summary: 'Save the package with this id',
    method: 'put',
    path: '/me/wishlist/:id',
    access: 'user',
    tags: ['Wishlist'],
    params: idParamsSchema,
    handle: (context, { session, params }) =>
      addToWishlist(context, { userId: session.userId, packageId: params.id }),
  }),
  defineRoute({
    operationId: 'removeFromWishlist',
    summary: 'Remove the package with this id from the wishlist',
    method: 'delete',
    path: '/me/wishlist/:id',
    access: 'user',
    tags: ['Wishlist'],
    params: idParamsSchema,
    handle: (context, { session, params }) =>
      removeFromWishlist(context, {
        userId: session.userId,
        packageId: params.id,
      }),
  }),
];
