import { useParams } from 'react-router';
import QueryContent from '../../components/QueryContent.jsx';
import { useStory } from '../../state/stories.js';
import StoryEditor from './StoryEditor.jsx';

export function NewStoryScreen() {
  return <StoryEditor />;
}

export function EditStoryScreen() {
  const query = useStory(useParams().id);
  return (
    <QueryContent query={query}>
      {(story) => <StoryEditor key={story.id} story={story} />}
    </QueryContent>
  );
}
