import { Text } from '@mantine/core';
import { mdiAccessPointOff } from '@mdi/js';
import { hasPermission } from '@sarsarti/rules/roles.js';
import { useSession } from '../../state/session.js';
import { formatTimestamp } from '../../utils/timestampLabels.js';
import LinkRow from './LinkRow.jsx';
import Section from './Section.jsx';

const FAILING_MARK = { label: 'Failing', icon: mdiAccessPointOff, color: 'red' };
const ADMIN_FIX = { path: '/sources', actionLabel: 'Fix' };
const EDITOR_FIXES = {
  feed: { path: '/wire', actionLabel: 'Import a file' },
  rates: { path: '/rates', actionLabel: 'Type prices' },
};

function describeLastSuccess({ lastSuccessAt }, today) {
  return lastSuccessAt ? `Last read ${formatTimestamp(lastSuccessAt, today)}` : 'Never read';
}

export default function FailingSources({ sources, today }) {
  const isAdmin = hasPermission(useSession().user.role, 'admin');
  return (
    <Section title="Failing sources">
      {!isAdmin && (
        <Text size="sm" c="secondary" px="md" pb="xs">
          They are retried automatically. Work by hand meanwhile, and tell an admin if it lasts.
        </Text>
      )}
      {sources.map((source) => (
        <LinkRow
          key={source.id}
          mark={FAILING_MARK}
          title={source.name}
          detail={describeLastSuccess(source, today)}
          {...(isAdmin ? ADMIN_FIX : EDITOR_FIXES[source.kind])}
        />
      ))}
    </Section>
  );
}
