const SCREENS_BY_TOPIC = { breaking: 'Story', pack: 'Pack', matches: 'Scorecard' };

export function openNotification(navigation, { topic, targetId }) {
  navigation.navigate(SCREENS_BY_TOPIC[topic], targetId ? { id: targetId } : undefined);
}
