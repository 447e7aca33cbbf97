import { Avatar, Badge, Box, Button, Group, Paper, Stack, Text } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import DeskPage from '../../components/DeskPage.jsx';
import DestructiveButton from '../../components/DestructiveButton.jsx';
import { openFormDialog } from '../../components/formDialog.jsx';
import Icon from '../../components/Icon.jsx';
import QueryContent from '../../components/QueryContent.jsx';
import { useSession } from '../../state/session.js';
import { useRemoveStaffMember, useStaff } from '../../state/staff.js';
import { ROLE_LABELS } from './roleLabels.js';
import StaffForm from './StaffForm.jsx';

const getName = (member) => member.displayName || member.address;

function StaffActions({ member, isSelf }) {
  const removal = useRemoveStaffMember();
  return (
    <Group gap={4}>
      <Button
        variant="light"
        onClick={() => openFormDialog(`Role of ${getName(member)}`, StaffForm, { member })}
      >
        Change role
      </Button>
      <DestructiveButton
        label="Remove"
        question={`Remove ${isSelf ? 'yourself' : getName(member)} from the staff?`}
        consequence="Access to the newsroom ends at once. The account stays, as a member of the app."
        isLoading={removal.isPending}
        onConfirm={() => removal.mutate(member.id)}
      />
    </Group>
  );
}

function StaffCard({ member, isLastAdmin }) {
  const isSelf = useSession().user.id === member.id;
  const details = [
    member.displayName && member.address,
    isSelf && 'You',
    !member.hasSignedIn && 'Has not signed in yet',
  ];
  return (
    <Paper component="article" aria-label={member.address} p="md">
      <Group gap="sm">
        <Avatar color="accent" size={44} aria-hidden>
          {[...getName(member)][0]}
        </Avatar>
        <Box flex="1 1 200px" style={{ overflowWrap: 'anywhere' }}>
          <Group gap="xs">
            <Text fw={700}>{getName(member)}</Text>
            <Badge color={member.role === 'admin' ? 'accent' : 'secondary'}>
              {ROLE_LABELS[member.role].label}
            </Badge>
          </Group>
          <Text size="sm" c="secondary">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Box>
        {isLastAdmin ? (
          <Text size="sm" c="dimmed">
            The only admin. Add another to change this role.
          </Text>
        ) : (
          <StaffActions member={member} isSelf={isSelf} />
        )}
      </Group>
    </Paper>
  );
}

function StaffList({ members }) {
  const adminCount = members.filter((member) => member.role === 'admin').length;
  return (
    <Stack gap="sm">
      {members.map((member) => (
        <StaffCard
          key={member.id}
          member={member}
          isLastAdmin={member.role === 'admin' && adminCount === 1}
        />
      ))}
    </Stack>
  );
}

export default function StaffScreen() {
  return (
    <DeskPage
      title="Staff"
      description="Who can sign in to the newsroom. A change of role applies at once."
      actions={
        <Button
          leftSection={<Icon path={mdiPlus} />}
          onClick={() => openFormDialog('Add someone', StaffForm)}
        >
          Add someone
        </Button>
      }
    >
      <QueryContent query={useStaff()}>{({ items }) => <StaffList members={items} />}</QueryContent>
    </DeskPage>
  );
}
