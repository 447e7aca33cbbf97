import { SimpleGrid } from '@mantine/core';
import { mdiStickerEmoji } from '@mdi/js';
import DeskPage from '../../components/DeskPage.jsx';
import QueryContent from '../../components/QueryContent.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import { useMemes } from '../../state/memes.js';
import MemeCard from './MemeCard.jsx';
import MemeForm from './MemeForm.jsx';

function MemeGrid({ memes }) {
  if (memes.length === 0) {
    return (
      <StatusMessage
        icon={mdiStickerEmoji}
        title="No memes yet"
        message="Choose a picture above to publish the first."
      />
    );
  }
  return (
    <SimpleGrid cols={{ base: 1, xs: 2, lg: 3 }}>
      {memes.map((meme) => (
        <MemeCard key={meme.id} meme={meme} />
      ))}
    </SimpleGrid>
  );
}

export default function MemesScreen() {
  const query = useMemes();
  return (
    <DeskPage title="Memes" description="Readers see each picture whole, newest first.">
      <MemeForm />
      <QueryContent query={query}>{(memes) => <MemeGrid memes={memes} />}</QueryContent>
    </DeskPage>
  );
}
