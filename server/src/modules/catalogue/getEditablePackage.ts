import type { Context } from '../../context.ts';
import { NotFoundError } from '../../http/errors.ts';
import { buildOptionalPicture, buildPicture } from '../media/pictures.ts';
import { findEditablePackage } from './staffPackageQueries.ts';
import type { EditablePackage } from './staffSchemas.ts';

export async function getEditablePackage(
  { pool, config }: Context,
  packageId: string,
): Promise<EditablePackage> {
  const row = await findEditablePackage(pool, packageId);
  if (!row) throw new NotFoundError('package');
  return {
    ...row,
    pictures: row.images.map((imageId) => buildPicture(config, imageId)),
    itinerary: row.itinerary.map(({ imageId = null, ...day }) => ({
      ...day,
      imageId,
      picture: buildOptionalPicture(config, imageId),
    })),
  };
}
