import { Component, type PropsWithChildren } from 'react';

import { LoadFailed } from './States';

/** A screen that throws shows a way forward instead of a blank page. */
export class CrashBoundary extends Component<PropsWithChildren> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <LoadFailed onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
