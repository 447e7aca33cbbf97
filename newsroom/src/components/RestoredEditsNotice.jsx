import { Alert, Button, Group, Text } from '@mantine/core';

export default function RestoredEditsNotice({ onDiscard }) {
  return (
    <Alert py="xs">
      <Group justify="space-between" gap="xs">
        <Text size="sm">Your unsaved changes were restored.</Text>
        <Button variant="default" onClick={onDiscard}>
          Discard my changes
        </Button>
      </Group>
    </Alert>
  );
}
