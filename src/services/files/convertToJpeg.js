import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// An A4 page at this length has 200 dpi, which keeps a photographed payslip readable.
const MAX_EDGE_PIXELS = 2400;
const JPEG_QUALITY = 0.8;

/** Re-encodes the image at `uri` as a JPEG of bounded size, and returns the new file's URI. */
export async function convertToJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  const { width, height } = image;

  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    image.release();
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
    image = await context.renderAsync();
  }

  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return jpeg.uri;
}
