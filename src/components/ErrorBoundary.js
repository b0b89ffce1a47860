import { Component } from 'react';

import CrashFallback from './CrashFallback';

const INITIAL_STATE = { hasCrashed: false, error: null };

/** A class, because React has no hook that catches rendering errors. Restart remounts the app. */
export default class ErrorBoundary extends Component {
  state = INITIAL_STATE;

  static getDerivedStateFromError(error) {
    return { hasCrashed: true, error };
  }

  render() {
    if (this.state.hasCrashed) {
      return (
        <CrashFallback error={this.state.error} onRestart={() => this.setState(INITIAL_STATE)} />
      );
    }
    return this.props.children;
  }
}
