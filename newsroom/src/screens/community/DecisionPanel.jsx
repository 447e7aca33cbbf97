// The decisions that a post is open to, each on one key.
import { Button, Group, Kbd, Paper, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';
import { useState } from 'react';
import { getAllowedDecisions, STANDARD_REASONS } from '@sarsarti/rules/moderation.js';
import { getStoryContent } from '@sarsarti/rules/schemas/post.js';
import { useDecidePost } from '../../state/community.js';
import { getStatusBadge } from './labels.js';
import ReasonField from './ReasonField.jsx';
import SuspensionDialog from './SuspensionDialog.jsx';
import { useShortcuts } from './useShortcuts.js';

const DECISION_BUTTONS = {
  approve: { label: 'Approve', shortcut: 'A', color: 'green' },
  restore: { label: 'Restore', shortcut: 'A', color: 'green' },
  reject: { label: 'Reject', shortcut: 'R', color: 'red' },
  remove: { label: 'Remove', shortcut: 'R', color: 'red' },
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
  return { ...DECISION_BUTTONS[decision], ...(isStillVisible && { label: 'Keep' }) };
}

function announceDecision(post) {
  notifications.show({ message: `${getStatusBadge(post).label}: ${getStoryContent(post).title}` });
}

function ShortcutButton({ label, shortcut, disabled, onClick, ...buttonProps }) {
  useShortcuts(disabled ? [] : [[shortcut, onClick]]);
  return (
    <Button
      h={44}
      px="sm"
      flex="auto"
      aria-keyshortcuts={shortcut}
      disabled={disabled}
      onClick={onClick}
      {...buttonProps}
    >
      {label}
      <Kbd aria-hidden ml="xs" visibleFrom="sm">
        {shortcut}
      </Kbd>
    </Button>
  );
}

export default function DecisionPanel({ post }) {
  const [reason, setReason] = useState(suggestReason(post));
  const [isSuspending, suspensionDialog] = useDisclosure();
  const mutation = useDecidePost({ onDecided: announceDecision });
  const decisions = getAllowedDecisions(post);
  const withholdingDecision = decisions.find((name) => WITHHOLDING_DECISIONS.includes(name));
  const canSuspend = post.author.role === 'member' && post.author.status === 'active';
  const isBusy = mutation.isPending || isSuspending;

  function sendDecision(decision, options) {
    mutation.mutate({ id: post.id, version: post.version, decision, reason, ...options });
  }

  return (
    <Paper p="md">
      <Stack gap="xs">
        <Group gap="xs">
          {decisions.map((decision) => (
            <ShortcutButton
              key={decision}
              disabled={isBusy}
              onClick={() => sendDecision(decision)}
              {...getButtonProps(post, decision)}
            />
          ))}
          {withholdingDecision && canSuspend && (
            <ShortcutButton
              label="Suspend"
              shortcut="S"
              variant="default"
              disabled={isBusy}
              onClick={suspensionDialog.open}
            />
          )}
        </Group>
        {withholdingDecision && (
          <ReasonField language={post.language} value={reason} onChange={setReason} />
        )}
      </Stack>
      {isSuspending && (
        <SuspensionDialog
          member={post.author}
          confirmLabel={`Suspend and ${withholdingDecision} the post`}
          onConfirm={() => sendDecision(withholdingDecision, { suspendAuthor: true })}
          onClose={suspensionDialog.close}
        />
      )}
    </Paper>
  );
}
