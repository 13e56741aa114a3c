import { Component, type ReactNode } from "react";

import { FailureScreen } from "./FailureScreen";

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title="We dropped a stick"
        message="Something went wrong on that screen. Your saved practice and grooves are safe."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
