import type { Context } from '../../context.ts';
import { NotFoundError } from '../../http/errors.ts';
import { attachImages, buildOptionalImage } from '../media/images.ts';
import { findHotel, listHotelRows } from './queries.ts';
import type { Hotel } from './schemas.ts';

export async function listHotels({ pool, config }: Context): Promise<Hotel[]> {
  return attachImages(config, await listHotelRows(pool));
}

export async function getHotel(
  { pool, config }: Context,
  hotelId: string,
): Promise<Hotel> {
  const row = await findHotel(pool, hotelId);
  if (!row) throw new NotFoundError('notFound.hotel');
  return { ...row, image: buildOptionalImage(config, row.imageId) };
}
