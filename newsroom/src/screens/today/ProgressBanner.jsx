import { Box, Group, Text } from '@mantine/core';
import { mdiCheckDecagram, mdiWeatherSunsetUp } from '@mdi/js';
import { useNavigate } from 'react-router';
import Icon from '../../components/Icon.jsx';
import ShortcutButton from '../../components/ShortcutButton.jsx';
import { formatCount } from '../../utils/countLabels.js';
import classes from './today.module.css';

const OPEN_COLORS = { '--bannerColor': 'var(--accent)', '--onBannerColor': 'var(--onAccent)' };
const DONE_COLORS = { '--bannerColor': 'var(--green)', '--onBannerColor': 'var(--page)' };

export default function ProgressBanner({ tasks }) {
  const navigate = useNavigate();
  const openTasks = tasks.filter((task) => !task.isDone);
  const doneCount = tasks.length - openTasks.length;
  const [nextTask] = openTasks;
  return (
    <div className={classes.banner} style={nextTask ? OPEN_COLORS : DONE_COLORS}>
      <Icon path={nextTask ? mdiWeatherSunsetUp : mdiCheckDecagram} size={48} />
      <Box flex="1 1 200px">
        <Text role="status" size="xl" fw={700} lh={1.4}>
          {nextTask ? `${formatCount(openTasks.length, 'thing')} left today` : 'All done for today'}
        </Text>
        <Group gap={4} mt={6} maw={420} wrap="nowrap">
          {tasks.map(({ title }, index) => (
            <Box key={title} className={classes.segment} opacity={index < doneCount ? 1 : 0.28} />
          ))}
        </Group>
      </Box>
      {nextTask && (
        <ShortcutButton
          shortcut="N"
          px="md"
          w={{ base: '100%', xs: 'auto' }}
          bg="var(--onBannerColor)"
          c="var(--bannerColor)"
          onPress={() => navigate(nextTask.path)}
        >
          Next: {nextTask.title}
        </ShortcutButton>
      )}
    </div>
  );
}
