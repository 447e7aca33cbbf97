/** An SMS sender that delivers to the development mailbox. */
export function createMailboxSmsSender(mailbox) {
  return { send: async ({ to, text }) => mailbox.addMessage({ to, subject: 'SMS', text }) };
}
