import { Button, Checkbox, Group, Paper, Table, TextInput } from '@mantine/core';
import { useDebouncedState } from '@mantine/hooks';
import { mdiAccountSearchOutline, mdiMagnify } from '@mdi/js';
import { useState } from 'react';
import { MAX_MEMBER_QUERY_LENGTH } from '@sarsarti/rules/schemas/moderation.js';
import DeskPage from '../../components/DeskPage.jsx';
import Icon from '../../components/Icon.jsx';
import QueryContent from '../../components/QueryContent.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import { useMembers, useUpdateMember } from '../../state/community.js';
import MemberSummary from './MemberSummary.jsx';
import { askToSuspend } from './suspension.js';

const SEARCH_DEBOUNCE_MS = 250;

function MemberRow({ member }) {
  const update = useUpdateMember();
  const setStatus = (status) => update.mutate({ id: member.id, status });
  const isActive = member.status === 'active';
  const confirmSuspension = () =>
    askToSuspend(member, {
      confirmLabel: 'Suspend member',
      onConfirm: () => setStatus('suspended'),
    });
  return (
    <Table.Tr>
      <Table.Td>
        <MemberSummary member={member} />
      </Table.Td>
      <Table.Td ta="right">
        <Button
          variant={isActive ? 'default' : 'light'}
          loading={update.isPending}
          onClick={isActive ? confirmSuspension : () => setStatus('active')}
        >
          {isActive ? 'Suspend' : 'Reinstate'}
        </Button>
      </Table.Td>
    </Table.Tr>
  );
}

function MemberTable({ members }) {
  if (members.length === 0) {
    return <StatusMessage icon={mdiAccountSearchOutline} title="No members match" />;
  }
  return (
    <Paper>
      <Table verticalSpacing="sm" horizontalSpacing="sm">
        <Table.Tbody>
          {members.map((member) => (
            <MemberRow key={member.id} member={member} />
          ))}
        </Table.Tbody>
      </Table>
    </Paper>
  );
}

export default function MembersScreen() {
  const [searchText, setSearchText] = useDebouncedState('', SEARCH_DEBOUNCE_MS);
  const [isSuspendedOnly, setIsSuspendedOnly] = useState(false);
  const query = useMembers({ q: searchText, status: isSuspendedOnly ? 'suspended' : null });
  return (
    <DeskPage title="Members" description="Newest first. A suspended member can only read.">
      <Group>
        <TextInput
          type="search"
          aria-label="Search by name or account ID"
          placeholder="Search by name or account ID"
          maxLength={MAX_MEMBER_QUERY_LENGTH}
          leftSection={<Icon path={mdiMagnify} />}
          w={320}
          onChange={(event) => setSearchText(event.currentTarget.value)}
        />
        <Checkbox
          label="Suspended only"
          checked={isSuspendedOnly}
          onChange={(event) => setIsSuspendedOnly(event.currentTarget.checked)}
        />
      </Group>
      <QueryContent query={query}>{(members) => <MemberTable members={members} />}</QueryContent>
    </DeskPage>
  );
}
