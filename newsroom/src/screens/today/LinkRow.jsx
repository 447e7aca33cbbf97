import { Box, Text } from '@mantine/core';
import { mdiChevronRight } from '@mdi/js';
import { Link } from 'react-router';
import Icon from '../../components/Icon.jsx';
import classes from './today.module.css';

/** A line of the overview that opens `path`. `mark` is its state: `{ label, icon, color }`. */
export default function LinkRow({ path, mark, title, detail, actionLabel }) {
  return (
    <Link to={path} className={classes.row}>
      <Box role="img" aria-label={mark.label} c={mark.color} display="flex">
        <Icon path={mark.icon} size={24} />
      </Box>
      <Box flex={1} miw={0}>
        <Text fw={detail ? 700 : 500} lh={1.4} truncate>
          {title}
        </Text>
        {detail && (
          <Text size="sm" c="secondary" lineClamp={3}>
            {detail}
          </Text>
        )}
      </Box>
      <Text size="sm" fw={500} c={actionLabel ? 'accent' : 'dimmed'} display="flex">
        {actionLabel}
        <Icon path={mdiChevronRight} />
      </Text>
    </Link>
  );
}
