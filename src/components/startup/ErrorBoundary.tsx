import { Component, type PropsWithChildren, type ReactNode } from "react";

import { StartupErrorScreen } from "./StartupErrorScreen";

type ErrorBoundaryState = { error: Error | null };

/** Replaces a crashed tree with a screen from which the app can start again. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <StartupErrorScreen error={this.state.error} onRetry={() => this.setState({ error: null })} />
    );
  }
}
