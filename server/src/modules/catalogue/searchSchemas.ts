import { z } from 'zod';
import { createCursorSchema, createPageSchema } from '../../http/pagination.ts';
import { categorySchema, packageSummarySchema } from './schemas.ts';

export const packageSearchSchema = z.object({
  category: categorySchema.optional(),
  cursor: createCursorSchema(z.object({ sortKey: z.number(), id: z.uuid() })),
});

export type PackageSearch = z.output<typeof packageSearchSchema>;

export const packagePageSchema = createPageSchema(packageSummarySchema)
  .extend({ totalCount: z.int() })
  .meta({ id: 'PackagePage' });

export type PackagePage = z.output<typeof packagePageSchema>;
