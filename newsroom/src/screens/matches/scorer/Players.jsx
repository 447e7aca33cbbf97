import { Button, Paper, SimpleGrid, Stack, Text, Title, UnstyledButton } from '@mantine/core';
import { useEffect, useRef } from 'react';
import { findBatter } from '@sarsarti/rules/cricket/innings.js';
import { buildBowlingFigures } from '@sarsarti/rules/cricket/scorecard.js';
import { ROLE_LABELS } from './eventForms.js';

const QUESTIONS = {
  striker: 'Who is on strike?',
  nonStriker: 'Who is at the other end?',
  bowler: 'Who is bowling?',
};

function formatFigures(innings, role, name) {
  if (role === 'bowler') {
    const { overs, runs, wickets } = buildBowlingFigures(innings, name);
    return overs === '0' && runs === 0 ? null : `${wickets}-${runs} (${overs})`;
  }
  const batter = findBatter(innings, name);
  return batter ? `${batter.runs} (${batter.balls})` : null;
}

/** The three players of the next ball. Pressing one who can still be changed vacates the role. */
export function PlayerCards({ innings, players, onVacate }) {
  return (
    <SimpleGrid cols={3} spacing={8}>
      {Object.entries(ROLE_LABELS).map(([role, label]) => {
        const name = players[role];
        const isChangeable = name !== null && (role === 'bowler' || !innings.crease.includes(name));
        return (
          <UnstyledButton key={role} disabled={!isChangeable} onClick={() => onVacate(role)}>
            <Paper px="xs" py={6} h="100%" radius="md">
              <Text size="xs" c="dimmed">
                {label}
              </Text>
              {/* The fixed height keeps the keypad still when a name changes. */}
              <Text
                size="sm"
                fw={700}
                lh="20px"
                h={40}
                lineClamp={2}
                c={role === 'striker' ? 'accent' : undefined}
              >
                {name ?? '–'}
              </Text>
              <Text size="sm" c="secondary">
                {formatFigures(innings, role, name) ?? (isChangeable ? 'Change' : '–')}
              </Text>
            </Paper>
          </UnstyledButton>
        );
      })}
    </SimpleGrid>
  );
}

export function PlayerPicker({ innings, vacantRole, candidates, onChoose }) {
  const groupRef = useRef(null);
  // Tab then goes straight to the first candidate.
  useEffect(() => groupRef.current.focus({ preventScroll: true }), [vacantRole]);

  return (
    <Stack
      ref={groupRef}
      role="group"
      aria-label={QUESTIONS[vacantRole]}
      tabIndex={-1}
      gap={8}
      style={{ outline: 0 }}
    >
      <Title order={2}>{QUESTIONS[vacantRole]}</Title>
      <SimpleGrid cols={2} spacing={8}>
        {candidates.map((name) => (
          <Button
            key={name}
            variant="default"
            px="xs"
            justify="space-between"
            rightSection={
              <Text span size="xs" c="dimmed">
                {formatFigures(innings, vacantRole, name)}
              </Text>
            }
            onClick={() => onChoose({ [vacantRole]: name })}
          >
            {name}
          </Button>
        ))}
      </SimpleGrid>
    </Stack>
  );
}
