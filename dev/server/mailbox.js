// A loopback SMTP server that keeps the messages it receives in memory.
import { once } from 'node:events';
import { promisify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export async function startMailbox({ port = 0 } = {}) {
  const messages = [];

  function addMessage({ to, subject, text }) {
    const code = /\b\d{6}\b/.exec(text)?.[0];
    messages.push({ to, subject, text, code, receivedAt: new Date() });
  }

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, acknowledge) {
      const { subject, text } = await simpleParser(stream);
      addMessage({ to: session.envelope.rcptTo[0].address, subject, text });
      acknowledge();
    },
  });
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    addMessage,
    getLatestCode: (address) => messages.findLast((message) => message.to === address)?.code,
    stop: promisify(smtpServer.close.bind(smtpServer)),
  };
}
