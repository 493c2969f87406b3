// The entry of the child process that `storeImageInSubprocess` starts.
import {
  DECODE_ERROR_EXIT_CODE,
  ImageDecodeError,
  writeRenditions,
} from './storeImage.ts';

const [mediaDirectory, sourcePath, imageId] = process.argv.slice(2);
if (!mediaDirectory || !sourcePath || !imageId) {
  throw new Error(
    'expected the arguments mediaDirectory, sourcePath and imageId',
  );
}

try {
  await writeRenditions(mediaDirectory, sourcePath, imageId);
} catch (error) {
  if (!(error instanceof ImageDecodeError)) throw error;
  process.exitCode = DECODE_ERROR_EXIT_CODE;
}
