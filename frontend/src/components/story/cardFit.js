// Fits a story's text on its card. The image shrinks first, then the type steps down, and only at
// large system text sizes is the summary truncated.
import { CARD_TYPE_SCALES, MIN_CARD_IMAGE_HEIGHT } from '@sarsarti/rules/tokens.js';
import { isLargeText } from '../../utils/largeText.js';

// Captions grow less than the headline and summary, which need the height.
export const MAX_CAPTION_FONT_SCALE = 1.4;
export const INITIAL_FIT = { scaleIndex: 0, isTruncated: false };

/** Returns the fit to try after the text measured `textHeight` with `fit`; the same one if it fits. */
export function getNextFit(
  fit,
  { availableHeight, textHeight, fontScale, minImageHeight = MIN_CARD_IMAGE_HEIGHT },
) {
  if (fit.isTruncated || textHeight <= availableHeight - minImageHeight) return fit;
  // A reader who chose large text keeps it.
  const canStepDown = !isLargeText(fontScale) && fit.scaleIndex < CARD_TYPE_SCALES.length - 1;
  if (canStepDown) return { ...fit, scaleIndex: fit.scaleIndex + 1 };
  return textHeight > availableHeight ? { ...fit, isTruncated: true } : fit;
}
