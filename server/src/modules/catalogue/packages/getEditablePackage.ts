import type { Config } from '../../../config.ts';
import type { Database } from '../../../database/query.ts';
import { NotFoundError } from '../../../http/errors.ts';
import {
  attachImages,
  buildOptionalImage,
  buildStoredImage,
} from '../../media/images.ts';
import { findEditablePackage } from './staffPackageQueries.ts';
import type { EditablePackage } from '../staffSchemas.ts';
import type { StoredRateCard } from '../rateCards/mergeRateCard.ts';

export async function getEditablePackage(
  database: Database,
  config: Config,
  packageId: string,
): Promise<EditablePackage & StoredRateCard> {
  const row = await findEditablePackage(database, packageId);
  if (!row) throw new NotFoundError('notFound.package');
  return {
    ...row,
    addOns: attachImages(config, row.addOns),
    pictures: row.images.map((imageId) => buildStoredImage(config, imageId)),
    itinerary: row.itinerary.map(({ imageId = null, ...day }) => ({
      ...day,
      imageId,
      picture: buildOptionalImage(config, imageId),
    })),
  };
}
