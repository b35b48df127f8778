import ImageEditor from '@react-native-community/image-editor';
import { Image } from 'react-native';

export const MAXIMUM_IMAGE_SIDE = 3000;
export const IMAGE_QUALITY = 0.8;

/** Returns a smaller copy in the cache directory, or `uri` if the image is within the limit. */
export async function downscaleImage(uri: string): Promise<string> {
  const size = await Image.getSize(uri);
  const scale = MAXIMUM_IMAGE_SIDE / Math.max(size.width, size.height);
  if (scale >= 1) {
    return uri;
  }
  const copy = await ImageEditor.cropImage(uri, {
    offset: { x: 0, y: 0 },
    size,
    displaySize: { width: Math.round(size.width * scale), height: Math.round(size.height * scale) },
    quality: IMAGE_QUALITY,
  });
  return copy.uri;
}
