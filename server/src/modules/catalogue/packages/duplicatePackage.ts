import type { Context, Session } from '../../../context.ts';
import { NotFoundError } from '../../../http/errors.ts';
import { createPackage } from './createPackage.ts';
import type { TravelPackage } from '../schemas.ts';
import { findEditablePackage } from './staffPackageQueries.ts';
import { MAX_TITLE_LENGTH } from '../staffSchemas.ts';

/** The copy is inactive. It has the source's seasons, and no departures, deals or reviews. */
export async function duplicatePackage(
  context: Context,
  session: Session,
  packageId: string,
): Promise<TravelPackage> {
  const source = await findEditablePackage(context.pool, packageId);
  if (!source) throw new NotFoundError('notFound.package');

  const copyTitle = `${source.title} (copy)`;
  return createPackage(
    context,
    session,
    {
      ...source,
      title: copyTitle.length <= MAX_TITLE_LENGTH ? copyTitle : source.title,
      featured: false,
      active: false,
    },
    packageId,
  );
}
