import { Button, Group } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import { Component } from 'react';
import { Link } from 'react-router';
import StatusMessage from '../components/StatusMessage.jsx';

/** Replaces a screen that threw while rendering. The menu around it keeps working. */
export default class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <div role="alert">
        <StatusMessage
          icon={mdiAlertCircleOutline}
          title="This screen stopped working"
          message="What you have published is safe, and the other desks still work."
        >
          <Group gap="xs">
            <Button onClick={() => window.location.reload()}>Reload</Button>
            <Button component={Link} to="/" variant="light">
              Back to Today
            </Button>
          </Group>
        </StatusMessage>
      </div>
    );
  }
}
