import { platform } from './platform.js';

/**
 * The interface of a push provider. Without one, notifications arrive only while the app is open.
 *
 * @typedef {object} PushService
 * @property {() => Promise<'granted' | 'denied'>} requestPermission
 *   Prompts the first time only; afterwards it reports the current system setting.
 * @property {() => Promise<string | null>} getToken
 * @property {(topics: string[]) => Promise<void>} setTopics
 * @property {(listener: (message: PushMessage) => void) => () => void} onMessage
 *   Returns the function that removes the listener.
 *
 * @typedef {object} PushMessage
 * @property {object} notification The Notification record that the server gave its push sender.
 * @property {boolean} [wasOpened] True when the reader tapped the system notification.
 */

/** @returns {PushService | null} null when the entry point passed no provider. */
export const getPushService = () => platform.push ?? null;
