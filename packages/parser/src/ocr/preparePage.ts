import { getMedian } from '../statistics';
import { type Blob, getHeight } from './blobs';
import { evenLighting, removeShading } from './evenLighting';
import { findGlyphs, findNeighborPairs, measureGlyphHeight } from './glyphs';
import type { GrayImage, Page } from './GrayImage';
import { invertDarkAreas } from './invertDarkAreas';
import {
  isSideways,
  isUpsideDown,
  rotateBlobClockwise,
  rotateClockwise,
  rotateHalfTurn,
} from './orientation';
import { removeRules } from './removeRules';
import { straightenText } from './straighten';

const FEWEST_GLYPHS = 8;

/** Returns the text of a photo upright, level and alone on white, or null when it has none. */
export function preparePage(photo: GrayImage): Page | null {
  const lighting = evenLighting(photo);
  let { image } = lighting;
  const { blobs, strokeLevel } = findGlyphs(lighting);
  let pairs = findNeighborPairs(blobs);
  if (pairs.length < FEWEST_GLYPHS) return null;

  if (isSideways(pairs)) {
    const { height } = image;
    pairs = pairs.map(([a, b]): [Blob, Blob] => [
      rotateBlobClockwise(a, height),
      rotateBlobClockwise(b, height),
    ]);
    image = rotateClockwise(image);
  }
  const medianHeight = getMedian(pairs.map(([blob]) => getHeight(blob)));
  const letters = pairs.map(([blob]) => blob).filter((blob) => getHeight(blob) < medianHeight * 5);
  const straightened = straightenText(image, letters, measureGlyphHeight(letters), strokeLevel);
  invertDarkAreas(straightened);
  const page = removeRules(removeShading(straightened));
  return isUpsideDown(pairs) ? rotateHalfTurn(page) : page;
}
