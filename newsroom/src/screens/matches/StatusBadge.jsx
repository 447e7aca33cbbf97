import { Badge } from '@mantine/core';

export const STATUS_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming', color: 'accent' },
  { value: 'live', label: 'Live', color: 'red' },
  { value: 'finished', label: 'Finished', color: 'secondary' },
];

export default function StatusBadge({ status }) {
  const { label, color } = STATUS_OPTIONS.find(({ value }) => value === status);
  return (
    <Badge color={color} flex="none">
      {label}
    </Badge>
  );
}
