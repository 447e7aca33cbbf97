import { ActionIcon, Group } from '@mantine/core';
import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import Icon from './Icon.jsx';

/** Fields between two buttons that select `previous` and `next`. A null one disables its button. */
export default function Stepper({ unit, previous, next, onChange, children }) {
  const renderButton = (label, icon, value) => (
    <ActionIcon
      aria-label={label}
      variant="default"
      disabled={!value}
      onClick={() => onChange(value)}
    >
      <Icon path={icon} />
    </ActionIcon>
  );
  return (
    <Group gap={6} align="start" wrap="nowrap">
      {renderButton(`Previous ${unit}`, mdiChevronLeft, previous)}
      {children}
      {renderButton(`Next ${unit}`, mdiChevronRight, next)}
    </Group>
  );
}
