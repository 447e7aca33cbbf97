import { Group, Paper, Text, Title } from '@mantine/core';

export default function Section({ title, note, children }) {
  return (
    <Paper component="section" aria-label={title} style={{ overflow: 'hidden' }}>
      <Group justify="space-between" px="md" py="xs">
        <Title order={2}>{title}</Title>
        <Text size="xs" c="dimmed">
          {note}
        </Text>
      </Group>
      {children}
    </Paper>
  );
}
