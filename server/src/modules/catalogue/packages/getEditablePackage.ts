import type { Config } from '../../../config.ts';
import type { Database } from '../../../database/query.ts';
import { NotFoundError } from '../../../http/errors.ts';
import { buildOptionalImage, buildStoredImage } from '../../media/images.ts';
import { findEditablePackage } from './staffPackageQueries.ts';
import type { EditablePackage } from '../staffSchemas.ts';

export async function getEditablePackage(
  database: Database,
  config: Config,
  packageId: string,
): Promise<EditablePackage> {
  const row = await findEditablePackage(database, packageId);
  if (!row) throw new NotFoundError('package');
  return {
    ...row,
    pictures: row.images.map((imageId) => buildStoredImage(config, imageId)),
    itinerary: row.itinerary.map(({ imageId = null, ...day }) => ({
      ...day,
      imageId,
      picture: buildOptionalImage(config, imageId),
    })),
  };
}
