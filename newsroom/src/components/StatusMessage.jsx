import { Stack, Text, ThemeIcon } from '@mantine/core';
import Icon from './Icon.jsx';

/** An empty or error state. `children` are its actions. */
export default function StatusMessage({ icon, title, message, children }) {
  return (
    <Stack align="center" gap="xs" py={48} px="md" ta="center">
      <ThemeIcon variant="light" size={72} radius={72}>
        <Icon path={icon} size={36} />
      </ThemeIcon>
      <Text size="lg" fw={700}>
        {title}
      </Text>
      {message && <Text c="dimmed">{message}</Text>}
      {children}
    </Stack>
  );
}
