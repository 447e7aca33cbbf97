// The desktop preview: the app in a phone frame, with the test logins and the mailbox beside it.
import { createRoot } from 'react-dom/client';
import { PALETTES } from '@sarsarti/rules/tokens.js';
import { TEST_LOGINS } from '../demo/testLogins.js';
import './desktop.css';
import MailboxPanel from './MailboxPanel.jsx';

const { newsroomUrl } = window.previewSettings;
const colorVariables = Object.fromEntries(
  Object.entries(PALETTES.light).map(([name, color]) => [`--${name}`, color]),
);

function ServerPanel() {
  return (
    <>
      <a className="button" href={newsroomUrl} target="_blank" rel="noreferrer">
        Open the newsroom
      </a>
      <h2>Test logins</h2>
      <ul>
        {TEST_LOGINS.map(({ address, role }) => (
          <li key={address}>
            <span className="selectable">{address}</span>
            <small>{role}</small>
          </li>
        ))}
      </ul>
      <MailboxPanel />
    </>
  );
}

createRoot(document.getElementById('root')).render(
  <main style={colorVariables}>
    <iframe
      title="Sarsarti app"
      src={window.location.href}
      onLoad={(event) => event.target.focus()}
    />
    <aside>
      <h1>Sarsarti preview</h1>
      <p>Drag, scroll or press ↑ and ↓ to move between cards.</p>
      {newsroomUrl ? (
        <ServerPanel />
      ) : (
        <p>This is the in-memory API. Any address and any six digits sign in.</p>
      )}
    </aside>
  </main>,
);
