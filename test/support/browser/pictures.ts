/** What `lookAt` gives for a test picture that is upright and not mirrored. */
export const UPRIGHT = ['red', 'lime', 'blue', 'yellow'];

/** For each EXIF orientation, which upright corner a camera stores in each corner of its file. */
const STORED_CORNERS = ['0123', '1032', '3210', '2301', '0213', '1302', '3120', '2031'];

const TAGS = { orientation: 0x0112, exif: 0x8769, gps: 0x8825, takenAt: 0x9003, latitude: 2 };
const TYPES = { ascii: 2, short: 3, long: 4, rational: 5 };

const littleEndian = (List, ...values) => Buffer.from(List.from(values).buffer);

const directory = (...entries) =>
  Buffer.concat([
    littleEndian(Uint16Array, entries.length),
    ...entries.flatMap(([tag, type, count, value]) => [
      littleEndian(Uint16Array, tag, type),
      littleEndian(Uint32Array, count, value),
    ]),
    littleEndian(Uint32Array, 0),
  ]);

/** A JPEG's APP1 segment, with an orientation, a time and a GPS position. */
function exifSegment(orientation, takenAt) {
  const offsets = { exif: 50, gps: 68, takenAt: 86, latitude: 106 };
  const body = Buffer.concat([
    Buffer.from('Exif\0\0II*\0\x08\0\0\0', 'latin1'),
    directory(
      [TAGS.orientation, TYPES.short, 1, orientation],
      [TAGS.exif, TYPES.long, 1, offsets.exif],
      [TAGS.gps, TYPES.long, 1, offsets.gps],
    ),
    directory([TAGS.takenAt, TYPES.ascii, 20, offsets.takenAt]),
    directory([TAGS.latitude, TYPES.rational, 3, offsets.latitude]),
    Buffer.from(`${takenAt}\0`),
    littleEndian(Uint32Array, 35, 1, 41, 1, 22, 1),
  ]);
  return Buffer.concat([Buffer.from([0xff, 0xe1, 0, body.length + 2]), body]);
}

/** Runs in the page. */
function drawQuarters({ width, height, corners, mimeType }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d');
  pen.scale(width / 2, height / 2);
  corners.forEach((color, corner) => {
    pen.fillStyle = color;
    pen.fillRect(corner % 2, corner >> 1, 1, 1);
  });
  return canvas.toDataURL(mimeType).split(',')[1];
}

/** A file for a file chooser, with a colour in each quarter. */
export async function aPicture(
  page,
  { name = 'gift.jpg', width = 600, height = 400, corners = UPRIGHT } = {},
) {
  const mimeType = name.endsWith('.png') ? 'image/png' : 'image/jpeg';
  const base64 = await page.evaluate(drawQuarters, { width, height, corners, mimeType });
  return { name, mimeType, buffer: Buffer.from(base64, 'base64') };
}

export const plainPictures = (page, colors) =>
  Promise.all(
    colors.map((color) => aPicture(page, { name: `${color}.jpg`, corners: Array(4).fill(color) })),
  );

/** As a phone's camera writes it: 600 × 400 once it has been turned as its EXIF says. */
export async function aCameraPicture(
  page,
  { orientation = 1, takenAt = '2021:03:14 23:30:00' } = {},
) {
  const corners = [...STORED_CORNERS[orientation - 1]].map((corner) => UPRIGHT[corner]);
  const size = orientation >= 5 ? { width: 400, height: 600 } : {};
  const { buffer, ...file } = await aPicture(page, { corners, ...size });
  const parts = [buffer.subarray(0, 2), exifSegment(orientation, takenAt), buffer.subarray(2)];
  return { ...file, buffer: Buffer.concat(parts) };
}

/** Decodes a picture, and gives its size and the colour of each quarter. */
export const lookAt = (page, buffer) =>
  page.evaluate(async (base64) => {
    const response = await fetch(`data:;base64,${base64}`);
    const bitmap = await createImageBitmap(await response.blob());
    const pen = new OffscreenCanvas(2, 2).getContext('2d');
    pen.imageSmoothingEnabled = false;
    pen.drawImage(bitmap, 0, 0, 2, 2);
    const lit = pen.getImageData(0, 0, 2, 2).data.map((level) => level >> 7);
    const names = ['black', 'blue', 'lime', 'cyan', 'red', 'magenta', 'yellow', 'white'];
    const corners = [0, 4, 8, 12].map((at) => names[lit[at] * 4 + lit[at + 1] * 2 + lit[at + 2]]);
    return { width: bitmap.width, height: bitmap.height, corners };
  }, buffer.toString('base64'));
