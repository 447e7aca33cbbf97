// Topics, device registration, the inbox, and notifications that arrive while the app is open.
import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { create } from 'zustand';
import { NOTIFICATION_TOPICS, topicsSchema } from '@sarsarti/rules/schemas/notification.js';
import i18n from '../i18n/index.js';
import { fetchNotifications, putDevice } from '../services/api/notifications.js';
import { subscribeToLiveChannel } from '../services/liveSocket.js';
import { getPushService } from '../services/pushService.js';
import { createPersistedStore } from './persistedStore.js';
import { usePreferences } from './preferences.js';
import { queryClient } from './queryClient.js';
import { getMember, useCredentials } from './session.js';

const INBOX_KEY = ['notifications'];
const INBOX_QUERY = {
  queryKey: INBOX_KEY,
  queryFn: fetchNotifications,
  staleTime: 0,
  meta: { persist: true },
};

export const useNotificationSettings = createPersistedStore(
  'notifications',
  z.object({
    topics: topicsSchema.catch(NOTIFICATION_TOPICS),
    // The last registration that the server accepted, so an unchanged one is not sent again.
    lastRegistration: z.string().nullable().catch(null),
  }),
);

/** `permission` is "granted", "denied", or null when there is no push provider. */
export const usePushPermission = create(() => ({ permission: null }));

/** `message` is the latest PushMessage, from the socket or the push provider. */
export const useIncomingMessage = create(() => ({ message: null }));

const receivedIds = new Set();

function receiveMessage({ notification, wasOpened = false }) {
  const isSubscribed = useNotificationSettings.getState().topics.includes(notification.topic);
  // An open app gets the same notification from both the socket and the push provider.
  const isDuplicate = receivedIds.has(notification.id);
  receivedIds.add(notification.id);
  if (wasOpened || (isSubscribed && !isDuplicate)) {
    useIncomingMessage.setState({ message: { notification, wasOpened } });
    queryClient.invalidateQueries({ queryKey: INBOX_KEY });
  }
}

export const dismissIncomingMessage = () => useIncomingMessage.setState({ message: null });

/** Returns the push token, or null without a provider or without permission. */
async function registerWithPushProvider(topics) {
  const push = getPushService();
  if (!push) return null;
  const permission = await push.requestPermission();
  usePushPermission.setState({ permission });
  await push.setTopics(topics);
  return permission === 'granted' ? push.getToken() : null;
}

async function sendRegistration() {
  const { topics, lastRegistration } = useNotificationSettings.getState();
  const device = {
    topics,
    pushToken: await registerWithPushProvider(topics),
    theme: usePreferences.getState().theme,
    language: i18n.language,
  };
  const registration = JSON.stringify([
    device,
    getMember() !== null,
    useCredentials.getState().deviceId,
  ]);
  if (registration === lastRegistration) return;
  await putDevice(device);
  useNotificationSettings.setState({ lastRegistration: registration });
}

let registrationQueue = Promise.resolve();

// Queued, so that quick toggles reach the server in order. The next sync retries a failure.
function registerDevice() {
  registrationQueue = registrationQueue.then(sendRegistration).catch(() => {});
  return registrationQueue;
}

export function setTopicEnabled(topic, isEnabled) {
  useNotificationSettings.setState(({ topics }) => ({
    topics: NOTIFICATION_TOPICS.filter((name) =>
      name === topic ? isEnabled : topics.includes(name),
    ),
  }));
  registerDevice();
}

/** The recent notifications of the topics that are turned on. */
export function useInbox() {
  const topics = useNotificationSettings((settings) => settings.topics);
  return useQuery({
    ...INBOX_QUERY,
    select: ({ items }) => items.filter((notification) => topics.includes(notification.topic)),
  });
}

/** The saved inbox contains headlines, which must leave the device when a story is withdrawn. */
async function refreshSavedInbox() {
  if (queryClient.getQueryData(INBOX_KEY)) await queryClient.prefetchQuery(INBOX_QUERY);
}

export const notificationsSubject = {
  stores: [useNotificationSettings],
  start() {
    subscribeToLiveChannel('notifications', {
      onMessage: (notification) => receiveMessage({ notification }),
    });
    getPushService()?.onMessage(receiveMessage);
    usePreferences.subscribe(registerDevice);
    useCredentials.subscribe(registerDevice);
  },
  sync: () => Promise.all([registerDevice(), refreshSavedInbox()]),
  // The next registration must be sent, because it tells the server of an offline sign-out.
  clearMemberData: () => useNotificationSettings.setState({ lastRegistration: null }),
};
