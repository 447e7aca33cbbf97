import { Badge, Button, Flex, Group, Modal, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiCheckAll, mdiTrayArrowUp, mdiUndoVariant } from '@mdi/js';
import DeskPage from '../../components/DeskPage.jsx';
import Icon from '../../components/Icon.jsx';
import QueryContent from '../../components/QueryContent.jsx';
import ShortcutButton from '../../components/ShortcutButton.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import { useWireItems, useWireTriage } from '../../state/wire.js';
import FeedImportForm from './FeedImportForm.jsx';
import WireItemEditor from './WireItemEditor.jsx';
import WireQueue from './WireQueue.jsx';

const DECISIONS = {
  published: { label: 'Published', color: 'green', undoLabel: 'Withdraw' },
  dismissed: { label: 'Dismissed', color: 'secondary', undoLabel: 'Undo' },
  failed: { label: 'Not saved', color: 'red' },
};

function LastDecision({ decision, onUndo }) {
  const { label, color, undoLabel } = DECISIONS[decision.kind];
  return (
    <>
      <Badge color={color} flex="none">
        {label}
      </Badge>
      <Text size="sm" truncate>
        {decision.item.title}
      </Text>
      {undoLabel && (
        <ShortcutButton shortcut="U" variant="subtle" flex="none" onPress={onUndo}>
          {undoLabel}
        </ShortcutButton>
      )}
    </>
  );
}

function EmptyWire({ query }) {
  return (
    <QueryContent query={query}>
      {() =>
        !query.hasNextPage && (
          <StatusMessage
            icon={mdiCheckAll}
            title="The wire is clear"
            message="Items arrive from the feeds that an admin adds under Sources, or from a file."
          />
        )
      }
    </QueryContent>
  );
}

export default function WireScreen() {
  const query = useWireItems();
  const triage = useWireTriage(query.data ?? []);
  const { selectedItem, lastDecision } = triage;
  const [isImportOpen, importDialog] = useDisclosure();

  return (
    <DeskPage
      title="Wire"
      description="Drafts from news feeds. Nothing publishes itself, and an item waits three days."
      actions={
        <Button
          variant="light"
          leftSection={<Icon path={mdiTrayArrowUp} />}
          onClick={importDialog.open}
        >
          Import a feed file
        </Button>
      }
    >
      <Group
        role="status"
        aria-label="Last decision"
        gap="xs"
        wrap="nowrap"
        h={44}
        px="sm"
        bg="var(--fill)"
        bdrs="md"
      >
        {lastDecision ? (
          <LastDecision decision={lastDecision} onUndo={triage.undoDecision} />
        ) : (
          <>
            <Icon path={mdiUndoVariant} />
            <Text size="sm" c="secondary" truncate>
              You can undo your last decision here.
            </Text>
          </>
        )}
      </Group>
      {selectedItem ? (
        <Flex gap="md" direction={{ base: 'column-reverse', md: 'row' }} align={{ md: 'start' }}>
          <WireQueue query={query} triage={triage} />
          <WireItemEditor
            key={selectedItem.id}
            item={selectedItem}
            onPublish={triage.publishItem}
            onDismiss={triage.dismissItem}
          />
        </Flex>
      ) : (
        <EmptyWire query={query} />
      )}
      <Modal
        opened={isImportOpen}
        title="Import a feed file"
        size="lg"
        onClose={importDialog.close}
      >
        <FeedImportForm onImported={importDialog.close} />
      </Modal>
    </DeskPage>
  );
}
