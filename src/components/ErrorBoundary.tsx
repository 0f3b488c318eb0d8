import { Component, type PropsWithChildren } from "react";

import { FailureScreen } from "./FailureScreen";

type State = { failure?: { error: unknown } };

export class ErrorBoundary extends Component<PropsWithChildren, State> {
  state: State = {};

  static getDerivedStateFromError(error: unknown): State {
    return { failure: { error } };
  }

  render() {
    const { failure } = this.state;
    return failure ? <FailureScreen title="Something went wrong" error={failure.error} /> : this.props.children;
  }
}
