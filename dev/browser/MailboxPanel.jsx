import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;

export default function MailboxPanel() {
  const [messages, setMessages] = useState([]);
  useEffect(() => {
    async function loadMessages() {
      const response = await fetch('/mailbox');
      setMessages(await response.json());
    }
    const timer = setInterval(loadMessages, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section aria-live="polite">
      <h2>Mailbox</h2>
      {messages.length === 0 && <p>Sign-in codes for any address or phone number arrive here.</p>}
      <ul>
        {messages.map(({ to, code, subject, receivedAt }) => (
          <li key={`${to}${receivedAt}`}>
            <span>{to}</span>
            <strong className="selectable">{code ?? subject}</strong>
          </li>
        ))}
      </ul>
    </section>
  );
}
