import { Avatar, Badge, Group, Text } from '@mantine/core';
import { getRenditionUrl } from '@sarsarti/rules/images.js';
import { formatHistory, formatJoinDate, formatMemberName } from './labels.js';

export default function MemberSummary({ member }) {
  return (
    <Group wrap="nowrap" gap="sm">
      <Avatar
        src={member.avatarUrl && getRenditionUrl(member.avatarUrl, 'small')}
        alt=""
        color="accent"
        size={44}
      />
      <div>
        <Group gap="0 8px">
          <Text fw={700} style={{ overflowWrap: 'anywhere' }}>
            {formatMemberName(member)}
          </Text>
          <Text size="xs" c="dimmed">
            {formatJoinDate(member)}
          </Text>
          {member.status === 'suspended' && <Badge color="red">Suspended</Badge>}
        </Group>
        <Text size="xs" c="secondary">
          {formatHistory(member)}
        </Text>
      </div>
    </Group>
  );
}
