import { useState } from 'react';
import { searchTextSchema } from '@sarsarti/rules/schemas/search.js';
import CategoryTabs from '../../../components/story/CategoryTabs.jsx';
import { addRecentSearch } from '../../../state/search.js';
import { useDebouncedValue } from '../../../utils/useDebouncedValue.js';
import Screen from '../../shared/Screen.jsx';
import RecentSearches from './RecentSearches.jsx';
import SearchBar from './SearchBar.jsx';
import SearchResults from './SearchResults.jsx';

const DEBOUNCE_DELAY_MS = 300;

export default function SearchScreen({ navigation }) {
  const [input, setInput] = useState('');
  const [category, setCategory] = useState('all');
  const validText = searchTextSchema.safeParse(input).data;
  const debouncedText = useDebouncedValue(validText, DEBOUNCE_DELAY_MS);

  // Only a search that is submitted or leads to a story is kept, not each partly typed word.
  function recordSearch() {
    if (validText) addRecentSearch(validText);
  }

  function openStory(id) {
    recordSearch();
    navigation.navigate('Story', { id });
  }

  return (
    <Screen header={<SearchBar value={input} onChange={setInput} onSubmit={recordSearch} />}>
      <CategoryTabs value={category} onChange={setCategory} />
      {validText && debouncedText ? (
        <SearchResults
          text={debouncedText}
          category={category}
          onOpenStory={openStory}
          onClearCategory={() => setCategory('all')}
        />
      ) : (
        <RecentSearches onSelect={setInput} />
      )}
    </Screen>
  );
}
