import { Anchor, Button, Stack, Text, TextInput } from '@mantine/core';
import { useState } from 'react';
import { useRequestCode, useSignIn } from '../../state/session.js';

const getFieldMessage = (error) => error && (Object.values(error.fields ?? {})[0] ?? error.message);

export default function SignInForm({ initialAddress = '' }) {
  const [address, setAddress] = useState(initialAddress);
  const [code, setCode] = useState('');
  const codeRequest = useRequestCode();
  const signIn = useSignIn();
  const isCodeSent = codeRequest.isSuccess;

  function handleSubmit(event) {
    event.preventDefault();
    if (isCodeSent) signIn.mutate({ address, code });
    else codeRequest.mutate(address);
  }

  function restartSignIn() {
    setCode('');
    signIn.reset();
    codeRequest.reset();
  }

  return (
    <Stack component="form" onSubmit={handleSubmit}>
      <TextInput
        label="E-mail address"
        inputMode="email"
        autoComplete="email"
        autoFocus
        readOnly={isCodeSent}
        value={address}
        error={getFieldMessage(codeRequest.error)}
        onChange={(event) => setAddress(event.target.value)}
      />
      {isCodeSent && (
        <TextInput
          label="Six-digit code"
          description="We sent it to the address above."
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          value={code}
          error={getFieldMessage(signIn.error)}
          onChange={(event) => setCode(event.target.value)}
        />
      )}
      <Button type="submit" loading={codeRequest.isPending || signIn.isPending}>
        {isCodeSent ? 'Sign in' : 'Send code'}
      </Button>
      {isCodeSent && (
        <Button variant="subtle" onClick={restartSignIn}>
          Start again
        </Button>
      )}
      <Text size="xs" c="dimmed" ta="center">
        By signing in you accept the{' '}
        <Anchor href="/terms" target="_blank" underline="always" inherit>
          Terms of Use
        </Anchor>
        .
      </Text>
    </Stack>
  );
}
