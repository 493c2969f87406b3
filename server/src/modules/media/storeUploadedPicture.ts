import { fileTypeFromFile } from 'file-type';
import type { Config } from '../../config.ts';
import { InvalidInputError } from '../../http/errors.ts';
import { buildPicture } from './pictures.ts';
import type { Picture } from './schemas.ts';
import { ImageDecodeError, storeImage } from './storeImage.ts';

const PICTURE_EXTENSIONS = ['jpg', 'png', 'webp'];

export async function storeUploadedPicture(
  config: Config,
  sourcePath: string,
): Promise<Picture> {
  const fileType = await fileTypeFromFile(sourcePath);
  if (!fileType || !PICTURE_EXTENSIONS.includes(fileType.ext)) {
    throw new InvalidInputError({
      file: 'Choose a JPEG, PNG or WebP photo.',
    });
  }
  try {
    return buildPicture(config, await storeImage(config, sourcePath));
  } catch (error) {
    if (!(error instanceof ImageDecodeError)) throw error;
    throw new InvalidInputError({
      file: "We couldn't open that photo. Choose another.",
    });
  }
}
