import { Component, type ReactNode } from 'react';

interface CrashGuardProps {
  children: ReactNode;
  renderFailure: (error: Error, retry: () => void) => ReactNode;
}

interface CrashGuardState {
  error?: Error;
}

/** Keeps a fault in one screen from blanking the app. */
export class CrashGuard extends Component<CrashGuardProps, CrashGuardState> {
  state: CrashGuardState = {};

  static getDerivedStateFromError(error: Error): CrashGuardState {
    return { error };
  }

  render(): ReactNode {
    const { error } = this.state;
    return error
      ? this.props.renderFailure(error, () =>
          this.setState({ error: undefined }),
        )
      : this.props.children;
  }
}
