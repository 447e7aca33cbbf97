// The decisions that a post is open to, each on one key.
import { Group, Paper, Stack } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { useState } from 'react';
import { getAllowedDecisions, STANDARD_REASONS } from '@sarsarti/rules/moderation.js';
import { getStoryContent } from '@sarsarti/rules/schemas/post.js';
import ShortcutButton from '../../components/ShortcutButton.jsx';
import { useDecidePost } from '../../state/community.js';
import { getStatusBadge } from './labels.js';
import ReasonField from './ReasonField.jsx';
import { askToSuspend } from './suspension.js';

const DECISION_BUTTONS = {
  approve: { children: 'Approve', shortcut: 'A', color: 'green' },
  restore: { children: 'Restore', shortcut: 'A', color: 'green' },
  reject: { children: 'Reject', shortcut: 'R', color: 'red' },
  remove: { children: 'Remove', shortcut: 'R', color: 'red' },
};
const WITHHOLDING_DECISIONS = ['reject', 'remove'];
const SPAM_FLAGS = ['link', 'repeat', 'posting_rate'];

function suggestReason({ reports, flags, language }) {
  const flagReason = flags.some((flag) => SPAM_FLAGS.includes(flag)) ? 'spam' : 'other';
  const openReport = reports.find((report) => !report.isSettled);
  return STANDARD_REASONS[openReport?.reason ?? flagReason][language];
}

function getButtonProps(post, decision) {
  const isStillVisible = decision === 'restore' && post.status === 'published';
  return { ...DECISION_BUTTONS[decision], ...(isStillVisible && { children: 'Keep' }) };
}

function announceDecision(post) {
  notifications.show({ message: `${getStatusBadge(post).label}: ${getStoryContent(post).title}` });
}

export default function DecisionPanel({ post }) {
  const [reason, setReason] = useState(suggestReason(post));
  const mutation = useDecidePost({ onDecided: announceDecision });
  const decisions = getAllowedDecisions(post);
  const withholdingDecision = decisions.find((name) => WITHHOLDING_DECISIONS.includes(name));
  const canSuspend = post.author.role === 'member' && post.author.status === 'active';

  function sendDecision(decision, options) {
    mutation.mutate({ id: post.id, version: post.version, decision, reason, ...options });
  }

  const confirmSuspension = () =>
    askToSuspend(post.author, {
      confirmLabel: `Suspend and ${withholdingDecision} the post`,
      onConfirm: () => sendDecision(withholdingDecision, { suspendAuthor: true }),
    });

  return (
    <Paper p="md">
      <Stack gap="xs">
        <Group gap="xs" grow preventGrowOverflow={false}>
          {decisions.map((decision) => (
            <ShortcutButton
              key={decision}
              disabled={mutation.isPending}
              onPress={() => sendDecision(decision)}
              {...getButtonProps(post, decision)}
            />
          ))}
          {withholdingDecision && canSuspend && (
            <ShortcutButton
              shortcut="S"
              variant="default"
              disabled={mutation.isPending}
              onPress={confirmSuspension}
            >
              Suspend
            </ShortcutButton>
          )}
        </Group>
        {withholdingDecision && (
          <ReasonField language={post.language} value={reason} onChange={setReason} />
        )}
      </Stack>
    </Paper>
  );
}
