// A PushService that stores its topics and raises local events.

export function createLocalPushService() {
  const listeners = new Set();
  const service = {
    /** Set this to 'denied' to simulate a refused permission. */
    permission: 'granted',
    topics: [],
    requestPermission: async () => service.permission,
    getToken: async () => 'local-push-token',
    async setTopics(topics) {
      service.topics = topics;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Delivers a PushMessage, if its topic is subscribed. */
    emit(message) {
      if (!service.topics.includes(message.notification.topic)) return;
      for (const listener of listeners) listener(message);
    },
  };
  return service;
}
