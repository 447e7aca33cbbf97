import { Group, Text } from '@mantine/core';
import { BRAND_MARK } from '@sarsarti/rules/tokens.js';

export default function Logo() {
  const { size, cornerRadius, strokeWidth, path } = BRAND_MARK;
  return (
    <Group gap="xs" wrap="nowrap">
      <svg width={size} height={size} aria-hidden strokeLinecap="round" strokeLinejoin="round">
        <rect width={size} height={size} rx={cornerRadius} fill="var(--accent)" />
        <path d={path} fill="none" stroke="var(--onAccent)" strokeWidth={strokeWidth} />
      </svg>
      <Text size="xl" fw={700}>
        Sarsarti
      </Text>
      <Text c="dimmed" mt={4}>
        Newsroom
      </Text>
    </Group>
  );
}
