import { fileTypeFromFile } from 'file-type';
import { InvalidInputError } from '../../http/errors.ts';
import { buildPicture } from './pictures.ts';
import type { Picture } from './schemas.ts';
import { ImageDecodeError, storeImage } from './storeImage.ts';
import type { Context } from '../../context.ts';
import { createOnce } from '../../http/idempotency.ts';

const PICTURE_EXTENSIONS = ['jpg', 'png', 'webp'];

export async function storeUploadedPicture(
  context: Context,
  sourcePath: string,
): Promise<Picture> {
  const fileType = await fileTypeFromFile(sourcePath);
  if (!fileType || !PICTURE_EXTENSIONS.includes(fileType.ext)) {
    throw new InvalidInputError({
      file: 'Choose a JPEG, PNG or WebP photo.',
    });
  }
  try {
    const imageId = await createOnce(context, () =>
      storeImage(context.config, sourcePath),
    );
    return buildPicture(context.config, imageId);
  } catch (error) {
    if (!(error instanceof ImageDecodeError)) throw error;
    throw new InvalidInputError({
      file: "We couldn't open that photo. Choose another.",
    });
  }
}
