import { NavLink, Text } from '@mantine/core';
import { NavLink as RouterLink } from 'react-router';
import Icon from '../components/Icon.jsx';
import KeyHint from '../components/KeyHint.jsx';
import classes from './navigation.module.css';

export default function DeskMenu({ groups, onNavigate }) {
  const renderLink = ({ path, label, icon, shortcut }) => (
    <NavLink
      key={path}
      component={RouterLink}
      to={path}
      label={label}
      aria-keyshortcuts={shortcut}
      leftSection={<Icon path={icon} />}
      rightSection={shortcut && <KeyHint>{shortcut}</KeyHint>}
      className={classes.menuLink}
      onClick={onNavigate}
    />
  );

  return groups.map(({ title, desks }) => (
    <div key={desks[0].path} role="group" aria-label={title}>
      {title && (
        <Text aria-hidden size="xs" fw={700} c="dimmed" px="sm" pt={10} pb={2}>
          {title}
        </Text>
      )}
      {desks.filter((desk) => desk.label).map(renderLink)}
    </div>
  ));
}
