// Contains a render error to the screen that threw it, and offers a way out.
import { Component } from 'react';
import LoadFailure from '../components/LoadFailure.jsx';
import Screen from '../screens/shared/Screen.jsx';

class ScreenErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    if (!this.state.error) return this.props.children;
    return (
      <Screen>
        <LoadFailure error={this.state.error} onRetry={() => this.setState({ error: null })} />
      </Screen>
    );
  }
}

export const renderWithErrorBoundary = ({ children }) => (
  <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
);
