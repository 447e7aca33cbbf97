import { useState } from 'react';
import { FEED_CATEGORIES } from '@sarsarti/rules/schemas/story.js';
import PillTabs from '../../components/PillTabs.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { usePreferences } from '../../state/preferences.js';
import Screen from '../shared/Screen.jsx';
import Feed from './Feed.jsx';
import HomeHeader from './HomeHeader.jsx';

export default function HomeScreen() {
  const { t } = useLocale();
  const [category, setCategory] = useState('all');
  const language = usePreferences((preferences) => preferences.storyLanguage);
  const options = FEED_CATEGORIES.map((value) => ({
    value,
    label: t(`common.categories.${value}`),
  }));

  return (
    <Screen header={<HomeHeader />}>
      <PillTabs options={options} value={category} onChange={setCategory} />
      <Feed key={`${category}:${language}`} filter={{ category, language }} />
    </Screen>
  );
}
