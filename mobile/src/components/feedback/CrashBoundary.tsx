import { Component, type ReactNode } from "react";
import { reportCrash } from "@/services/device/crashReports";
import { queryClient } from "@/services/queryCache";
import { Button } from "@/components/ui/Button";
import { Blank } from "./Blank";

export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  // Cached data may be what broke the screen, and would break it again.
  private restart = (): void => {
    queryClient.clear();
    this.setState({ crashed: false });
  };

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Blank
        icon="construct-outline"
        title="Something went wrong"
        text="The app hit a fault. Your account, matches and chats are safe."
      >
        <Button label="Start again" onPress={this.restart} />
      </Blank>
    );
  }
}
