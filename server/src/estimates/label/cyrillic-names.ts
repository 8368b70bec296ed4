import type { CyrillicRecognizer } from './ocr/cyrillic-recognizer.js';
import type { Raster } from './ocr/raster.js';
import { cropLine } from './ocr/text-scanner.js';
import { findKeywords } from './parser/keywords.js';
import type { TextBox } from './text-box.js';

const MAX_BOX_COUNT = 25;
/** A row name is wider than one letter and narrower than a sentence. */
const ASPECT_RATIO = { min: 1.2, max: 14 };

function canBeUnreadName({ text, width, height }: TextBox): boolean {
  const isNameShaped = width > height * ASPECT_RATIO.min && width < height * ASPECT_RATIO.max;
  return isNameShaped && !/\d[\d.,]|^\d/.test(text) && findKeywords(text).length === 0;
}

/** Reads the boxes with no number and no known name again as Cyrillic. Numbers never change. */
export async function readCyrillicNames(
  recognizer: CyrillicRecognizer,
  { raster, boxes }: { raster: Raster; boxes: TextBox[] },
  signal?: AbortSignal,
): Promise<TextBox[]> {
  const namesByBox = new Map<TextBox, string>();
  for (const box of boxes.filter(canBeUnreadName).slice(0, MAX_BOX_COUNT)) {
    signal?.throwIfAborted();
    const text = await recognizer.recognizeText(cropLine(raster, box));
    if (text === null) break;
    if (findKeywords(text).length > 0) namesByBox.set(box, text.replace(/\d/g, ' '));
  }
  return boxes.map((box) => ({ ...box, text: namesByBox.get(box) ?? box.text }));
}
