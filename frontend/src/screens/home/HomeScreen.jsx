import { useState } from 'react';
import CategoryTabs from '../../components/story/CategoryTabs.jsx';
import { usePreferences } from '../../state/preferences.js';
import Screen from '../shared/Screen.jsx';
import Feed from './Feed.jsx';
import HomeHeader from './HomeHeader.jsx';

export default function HomeScreen() {
  const [category, setCategory] = useState('all');
  const language = usePreferences((preferences) => preferences.storyLanguage);

  return (
    <Screen header={<HomeHeader />}>
      <CategoryTabs value={category} onChange={setCategory} />
      <Feed key={`${category}:${language}`} filter={{ category, language }} />
    </Screen>
  );
}
