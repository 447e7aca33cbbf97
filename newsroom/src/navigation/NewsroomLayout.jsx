import {
  ActionIcon,
  AppShell,
  Button,
  Group,
  NavLink,
  ScrollArea,
  useComputedColorScheme,
  useMantineColorScheme,
} from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiClose, mdiLogout, mdiMenu, mdiWeatherNight, mdiWhiteBalanceSunny } from '@mdi/js';
import { useEffect, useRef } from 'react';
import { useLocation, useNavigate } from 'react-router';
import Icon from '../components/Icon.jsx';
import Logo from '../components/Logo.jsx';
import { signOut } from '../state/session.js';
import { useShortcuts } from '../utils/useShortcuts.js';
import CrashBoundary from './CrashBoundary.jsx';
import DeskMenu from './DeskMenu.jsx';
import { HOME_DESK } from './desks.js';
import classes from './navigation.module.css';

function ThemeButton() {
  const { toggleColorScheme } = useMantineColorScheme();
  const isDark = useComputedColorScheme() === 'dark';
  return (
    <ActionIcon
      aria-label={`Use the ${isDark ? 'light' : 'dark'} theme`}
      variant="subtle"
      color="secondary"
      ml="auto"
      onClick={toggleColorScheme}
    >
      <Icon path={isDark ? mdiWhiteBalanceSunny : mdiWeatherNight} />
    </ActionIcon>
  );
}

/** A new screen starts at its top, and takes the focus unless one of its fields already has. */
function useScreenStart(pathname) {
  const mainRef = useRef(null);
  useEffect(() => {
    const main = mainRef.current;
    window.scrollTo(0, 0);
    if (!main.contains(document.activeElement)) main.focus({ preventScroll: true });
  }, [pathname]);
  return mainRef;
}

export default function NewsroomLayout({ user, deskGroups, children }) {
  const [isMenuOpen, menu] = useDisclosure();
  const { pathname } = useLocation();
  const mainRef = useScreenStart(pathname);
  const navigate = useNavigate();
  useShortcuts({ [HOME_DESK.shortcut]: () => navigate(HOME_DESK.path) });

  return (
    <AppShell
      padding="md"
      header={{ height: 56 }}
      navbar={{ width: 220, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
    >
      <AppShell.Header>
        <Group h="100%" px={{ base: 6, sm: 'md' }} gap={6} wrap="nowrap">
          <ActionIcon
            aria-label="Menu"
            aria-expanded={isMenuOpen}
            variant="subtle"
            color="secondary"
            hiddenFrom="sm"
            onClick={menu.toggle}
          >
            <Icon path={isMenuOpen ? mdiClose : mdiMenu} size={24} />
          </ActionIcon>
          <Logo />
          <Button className={classes.skipButton} onClick={() => mainRef.current.focus()}>
            Skip to content
          </Button>
          <ThemeButton />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar p="xs" className={isMenuOpen ? undefined : classes.closedMenu}>
        <AppShell.Section grow component={ScrollArea}>
          <DeskMenu groups={deskGroups} onNavigate={menu.close} />
        </AppShell.Section>
        <NavLink
          component="button"
          label="Sign out"
          description={user.address}
          leftSection={<Icon path={mdiLogout} />}
          className={classes.menuLink}
          flex="none"
          noWrap
          onClick={signOut}
        />
      </AppShell.Navbar>
      <AppShell.Main ref={mainRef} tabIndex={-1} className={classes.main}>
        <CrashBoundary key={pathname}>{children}</CrashBoundary>
      </AppShell.Main>
    </AppShell>
  );
}
