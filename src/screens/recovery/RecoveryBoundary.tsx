import { Component, type PropsWithChildren } from 'react';
import type { AppRuntime } from '../../runtime/startRuntime';
import { FallbackClock } from './FallbackClock';

type RecoveryBoundaryProps = PropsWithChildren<{ runtime: AppRuntime }>;

/** After a render error, shows a plain clock until it mounts its children again. */
export class RecoveryBoundary extends Component<
  RecoveryBoundaryProps,
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  clearError = () => this.setState({ hasError: false });

  override render() {
    const { runtime, children } = this.props;
    return this.state.hasError ? (
      <FallbackClock runtime={runtime} onRetry={this.clearError} />
    ) : (
      children
    );
  }
}
