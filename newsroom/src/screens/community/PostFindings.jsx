// What a moderator weighs: the author's history, the automatic checks and the readers' reports.
import { Badge, Divider, Group, Paper, Stack, Text } from '@mantine/core';
import { FLAG_BADGES, getStatusBadge, REASON_LABELS } from './labels.js';
import MemberSummary from './MemberSummary.jsx';

function ReportLine({ report: { reason, note, isAboutAuthor, isSettled } }) {
  const labels = [
    REASON_LABELS[reason],
    isAboutAuthor && 'about the author',
    isSettled && 'settled',
  ];
  return (
    <Text size="sm" c={isSettled ? 'dimmed' : undefined} style={{ overflowWrap: 'anywhere' }}>
      <b>{labels.filter(Boolean).join(', ')}</b> {note && `“${note}”`}
    </Text>
  );
}

export default function PostFindings({ post }) {
  const badges = [getStatusBadge(post), ...post.flags.map((flag) => FLAG_BADGES[flag])];
  return (
    <Paper p="md">
      <Stack gap="xs">
        <MemberSummary member={post.author} />
        <Group gap={6}>
          {badges.map(({ label, color }) => (
            <Badge key={label} color={color}>
              {label}
            </Badge>
          ))}
        </Group>
        {post.matchedWords.length > 0 && (
          <Text size="sm">
            Listed words: <b>{post.matchedWords.join(', ')}</b>
          </Text>
        )}
        {post.reason && (
          <Text size="sm" c="secondary">
            The author was told: “{post.reason}”
          </Text>
        )}
        {post.reports.length > 0 && (
          <>
            <Divider label={`Reports (${post.reports.length})`} labelPosition="left" />
            <Stack gap={2} mah={140} tabIndex={0} style={{ overflowY: 'auto' }} pb={4}>
              {post.reports.map((report) => (
                <ReportLine key={report.id} report={report} />
              ))}
            </Stack>
          </>
        )}
      </Stack>
    </Paper>
  );
}
