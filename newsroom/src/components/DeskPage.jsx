import { Group, Stack, Text, Title } from '@mantine/core';

/** The frame of a desk's screen: its title, an optional description and its main actions. */
export default function DeskPage({ title, description, actions, children }) {
  return (
    <Stack maw={1160} mx="auto">
      <title>{`${title} · Sarsarti newsroom`}</title>
      <Group justify="space-between" gap="xs">
        <div>
          <Title order={1}>{title}</Title>
          {description && (
            <Text c="dimmed" size="sm">
              {description}
            </Text>
          )}
        </div>
        {actions && <Group gap="xs">{actions}</Group>}
      </Group>
      {children}
    </Stack>
  );
}
