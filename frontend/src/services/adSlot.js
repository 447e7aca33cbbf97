import { platform } from './platform.js';

/**
 * The interface of an ad provider. The feed draws the card and its "Sponsored" label.
 *
 * @typedef {object} AdSlot
 * @property {(slot: { index: number, language: string }) => import('react').ReactNode} renderAd
 *   Returns the content of the feed's ad card number `index`, counted from 0.
 */

/** @returns {AdSlot | null} null when the entry point passed no provider. */
export const getAdSlot = () => platform.adSlot ?? null;
