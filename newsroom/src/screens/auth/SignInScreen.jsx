import { Button, Center, Paper, Stack, Text, Title } from '@mantine/core';
import Logo from '../../components/Logo.jsx';
import { signOut } from '../../state/session.js';
import SignInForm from './SignInForm.jsx';

/** `user` is set when someone without a staff role has signed in. */
export default function SignInScreen({ user }) {
  return (
    <Center component="main" mih="100dvh" p="md" bg="var(--fill)">
      <Paper p="xl" w={420}>
        <Stack>
          <Logo />
          <Title order={1}>{user ? 'The newsroom is for staff' : 'Sign in'}</Title>
          {user ? (
            <>
              <Text c="secondary">Ask an admin to add {user.address} to the staff.</Text>
              <Button onClick={signOut}>Sign out</Button>
            </>
          ) : (
            <SignInForm />
          )}
        </Stack>
      </Paper>
    </Center>
  );
}
