import { Component, type ReactNode } from 'react';

import { CrashScreen } from '../screens/startup/CrashScreen';

type ErrorBoundaryProps = { onError: (error: unknown) => void; children: ReactNode };

export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
