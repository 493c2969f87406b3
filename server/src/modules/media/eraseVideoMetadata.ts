import { open, type FileHandle } from 'node:fs/promises';

// MP4 and MOV files are trees of boxes (ISO/IEC 14496-12). A box starts with a 32-bit
// size and a four-character type. Size 1 means that a 64-bit size follows the type,
// and size 0 that the box extends to the end of its parent.
const HEADER_BYTES = 8;
const EXTENDED_HEADER_BYTES = 16;
const TYPE_OFFSET = 4;
const MAX_SIBLING_BOXES = 10_000;

// Android writes the location into `udta`, iOS into `meta`, and XMP into `uuid`.
const METADATA_BOX_TYPES = ['udta', 'meta', 'uuid'];

export class VideoParseError extends Error {}

interface Box {
  type: string;
  start: number;
  contentStart: number;
  end: number;
}

async function readBox(
  file: FileHandle,
  start: number,
  parentEnd: number,
): Promise<Box> {
  const header = Buffer.alloc(EXTENDED_HEADER_BYTES);
  await file.read(header, 0, header.length, start);

  const sizeField = header.readUInt32BE();
  const isExtended = sizeField === 1;
  const size = isExtended
    ? Number(header.readBigUInt64BE(HEADER_BYTES))
    : sizeField;
  const contentStart =
    start + (isExtended ? EXTENDED_HEADER_BYTES : HEADER_BYTES);
  const end = size === 0 ? parentEnd : start + size;
  return {
    type: header.toString('latin1', TYPE_OFFSET, HEADER_BYTES),
    start,
    contentStart,
    end,
  };
}

/** Stops at the first incomplete box, because some phones append a trailer. */
async function listChildBoxes(
  file: FileHandle,
  parent: Pick<Box, 'contentStart' | 'end'>,
): Promise<Box[]> {
  const boxes: Box[] = [];
  let offset = parent.contentStart;
  while (
    offset + HEADER_BYTES <= parent.end &&
    boxes.length < MAX_SIBLING_BOXES
  ) {
    const box = await readBox(file, offset, parent.end);
    if (box.end < box.contentStart || box.end > parent.end) break;
    boxes.push(box);
    offset = box.end;
  }
  return boxes;
}

async function listMetadataBoxes(file: FileHandle): Promise<Box[]> {
  const { size } = await file.stat();
  const boxes = await listChildBoxes(file, { contentStart: 0, end: size });
  const movie = boxes.find(({ type }) => type === 'moov');
  if (!movie || !boxes.some(({ type }) => type === 'mdat')) {
    throw new VideoParseError(
      'listMetadataBoxes: expected complete moov and mdat boxes',
    );
  }

  boxes.push(...(await listChildBoxes(file, movie)));
  for (const track of boxes.filter(({ type }) => type === 'trak')) {
    boxes.push(...(await listChildBoxes(file, track)));
  }
  return boxes.filter(({ type }) => METADATA_BOX_TYPES.includes(type));
}

/** Turns each metadata box into padding of the same size, so no offset changes. */
export async function eraseVideoMetadata(path: string): Promise<void> {
  const file = await open(path, 'r+');
  try {
    for (const { start, contentStart, end } of await listMetadataBoxes(file)) {
      const zeros = Buffer.alloc(end - contentStart);
      await file.write('free', start + TYPE_OFFSET);
      await file.write(zeros, 0, zeros.length, contentStart);
    }
  } finally {
    await file.close();
  }
}
