import { AppShell, Burger, Group, NavLink, ScrollArea } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiLogout } from '@mdi/js';
import { NavLink as RouterLink } from 'react-router';
import Icon from '../components/Icon.jsx';
import Logo from '../components/Logo.jsx';
import { signOut } from '../state/session.js';

export default function NewsroomLayout({ user, desks, children }) {
  const [isMenuOpen, menu] = useDisclosure();
  return (
    <AppShell
      padding="md"
      header={{ height: 56 }}
      navbar={{ width: 220, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
    >
      <AppShell.Header>
        <Group h="100%" px="md">
          <Burger
            opened={isMenuOpen}
            onClick={menu.toggle}
            hiddenFrom="sm"
            size="sm"
            aria-label="Menu"
          />
          <Logo />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar p="xs">
        <AppShell.Section grow component={ScrollArea}>
          {desks.map(({ path, label, icon }) => (
            <NavLink
              key={path}
              component={RouterLink}
              to={path}
              label={label}
              leftSection={<Icon path={icon} />}
              fw={500}
              bdrs="md"
              onClick={menu.close}
            />
          ))}
        </AppShell.Section>
        <NavLink
          component="button"
          label="Sign out"
          description={user.address}
          leftSection={<Icon path={mdiLogout} />}
          bdrs="md"
          noWrap
          onClick={signOut}
        />
      </AppShell.Navbar>
      <AppShell.Main>{children}</AppShell.Main>
    </AppShell>
  );
}
