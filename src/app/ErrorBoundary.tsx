import { Component, type ReactNode } from 'react';
import { FailureScreen } from './FailureScreen';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return <FailureScreen reason="renderFailed" onRetry={() => this.setState({ hasError: false })} />;
  }
}
