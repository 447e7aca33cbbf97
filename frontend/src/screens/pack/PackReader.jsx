// The cards of a pack, followed by the completion screen.
import { useState } from 'react';
import CardPager from '../../components/CardPager.jsx';
import { completePack, getResumeIndex, savePackPosition } from '../../state/pack.js';
import Screen from '../shared/Screen.jsx';
import StoryPage from '../shared/StoryPage.jsx';
import PackCardFooter from './PackCardFooter.jsx';
import PackCompletion from './PackCompletion.jsx';
import PackHeader from './PackHeader.jsx';

export default function PackReader({ date, storyIds }) {
  const [index, setIndex] = useState(() => getResumeIndex(date, storyIds));
  const cardCount = storyIds.length;

  function handleIndexChange(newIndex) {
    setIndex(newIndex);
    if (newIndex >= cardCount - 1) completePack(date);
    else savePackPosition(date, storyIds[newIndex]);
  }

  function renderCard(storyId) {
    return (
      <>
        <StoryPage storyId={storyId} />
        <PackCardFooter
          date={date}
          isLast={storyId === storyIds[cardCount - 1]}
          onFinish={() => setIndex(cardCount)}
        />
      </>
    );
  }

  // The completion slides in as the pager's last page and then replaces the pager, because it
  // must scroll at large text sizes and a vertical pager would take that gesture.
  const completion = <PackCompletion date={date} />;
  return (
    <Screen header={<PackHeader position={Math.min(index + 1, cardCount)} total={cardCount} />}>
      {index === cardCount ? (
        completion
      ) : (
        <CardPager
          keys={storyIds}
          initialIndex={index}
          renderCard={renderCard}
          footer={completion}
          onIndexChange={handleIndexChange}
        />
      )}
    </Screen>
  );
}
