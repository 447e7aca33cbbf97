import { Group, NavLink, Paper, Stack, Text } from '@mantine/core';
import { useEffect, useRef } from 'react';
import QueryContent from '../../components/QueryContent.jsx';
import ShortcutButton from '../../components/ShortcutButton.jsx';

// Leaves the previous item in view above the selected one.
const SCROLL_MARGIN = 90;

export default function WireQueue({ query, triage }) {
  const { items, selectedItem, selectItem, moveSelection } = triage;
  const listRef = useRef(null);

  useEffect(() => {
    const row = listRef.current.querySelector('[aria-current="true"]');
    listRef.current.scrollTo({ top: row.offsetTop - SCROLL_MARGIN });
  }, [selectedItem.id]);

  // At phone width the selected item is above the queue.
  function openItem(item) {
    selectItem(item);
    window.scrollTo(0, 0);
  }

  const renderItem = (item) => (
    <NavLink
      key={item.id}
      component="button"
      bdrs="md"
      flex="none"
      active={item === selectedItem}
      aria-current={item === selectedItem}
      label={
        <>
          <Text size="sm" fw={500} lineClamp={2}>
            {item.title}
          </Text>
          <Text size="xs" c="secondary" truncate>
            {item.sourceName}
          </Text>
        </>
      }
      onClick={() => openItem(item)}
    />
  );

  return (
    <Paper component="section" aria-label="Waiting items" w={{ md: 250 }} flex="none" p={6}>
      <Group gap={0} grow mb={4}>
        <ShortcutButton shortcut="K" variant="subtle" onPress={() => moveSelection(-1)}>
          Previous
        </ShortcutButton>
        <ShortcutButton shortcut="J" variant="subtle" onPress={() => moveSelection(1)}>
          Next
        </ShortcutButton>
      </Group>
      <Stack
        ref={listRef}
        gap={0}
        pos="relative"
        mah="max(394px, 100dvh - 280px)"
        style={{ overflowY: 'auto' }}
      >
        <QueryContent query={query}>{() => items.map(renderItem)}</QueryContent>
      </Stack>
    </Paper>
  );
}
