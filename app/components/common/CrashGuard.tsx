import { Component, type ReactNode } from "react";
import { ActionButton } from "./ActionButton";
import { EmptyState } from "./EmptyState";
import { messageOf } from "./messageOf";

interface State {
  problem: string | null;
}

/** Keeps a fault in one screen from blanking the whole app. */
export class CrashGuard extends Component<{ children: ReactNode }, State> {
  override state: State = { problem: null };

  static getDerivedStateFromError(error: unknown): State {
    return { problem: messageOf(error) };
  }

  override render(): ReactNode {
    if (this.state.problem === null) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This screen stopped working"
        message={`Nothing that was saved is lost. The fault was: ${this.state.problem}`}
      >
        <ActionButton
          label="Try again"
          weight="filled"
          onPress={() => this.setState({ problem: null })}
        />
      </EmptyState>
    );
  }
}
