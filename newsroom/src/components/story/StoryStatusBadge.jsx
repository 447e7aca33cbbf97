import { Badge } from '@mantine/core';

export const STATUS_BADGES = {
  draft: { label: 'Draft', color: 'secondary' },
  scheduled: { label: 'Scheduled', color: 'flame' },
  published: { label: 'Published', color: 'green' },
  withdrawn: { label: 'Withdrawn', color: 'red' },
};

export default function StoryStatusBadge({ status, ...props }) {
  const { label, color } = STATUS_BADGES[status];
  return (
    <Badge color={color} {...props}>
      {label}
    </Badge>
  );
}
