import { Badge, Tabs } from '@mantine/core';
import { MODERATION_VIEWS } from '@sarsarti/rules/schemas/moderation.js';
import DeskPage from '../../components/DeskPage.jsx';
import { useWaitingPostCount } from '../../state/community.js';
import PostQueue from './PostQueue.jsx';
import WordList from './WordList.jsx';

export default function ModerationScreen() {
  const waitingCount = useWaitingPostCount();
  const countBadge = waitingCount > 0 && <Badge px={8}>{waitingCount}</Badge>;
  return (
    <DeskPage title="Moderation" description="Most urgent first. J and K move between posts.">
      <Tabs defaultValue="waiting" keepMounted={false}>
        <Tabs.List>
          {MODERATION_VIEWS.map((view) => (
            <Tabs.Tab
              key={view}
              value={view}
              tt="capitalize"
              rightSection={view === 'waiting' && countBadge}
            >
              {view}
            </Tabs.Tab>
          ))}
          <Tabs.Tab value="words">Word list</Tabs.Tab>
        </Tabs.List>
        {MODERATION_VIEWS.map((view) => (
          <Tabs.Panel key={view} value={view}>
            <PostQueue view={view} />
          </Tabs.Panel>
        ))}
        <Tabs.Panel value="words">
          <WordList />
        </Tabs.Panel>
      </Tabs>
    </DeskPage>
  );
}
