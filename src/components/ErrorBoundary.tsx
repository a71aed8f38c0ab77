import { Component, type ReactNode } from 'react';
import { ThemeProvider } from '../theme/theme';
import { FailureScreen, type FailureScreenProps } from './FailureScreen';

interface ErrorBoundaryProps extends Pick<FailureScreenProps, 'canLeaveShow'> {
  /** Called before the children are mounted again. */
  onRecover?(): void;
  children: ReactNode;
}

/** Replaces a screen that throws. Stores, services and the engine are outside React and keep running. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  recover = (): void => {
    this.props.onRecover?.();
    this.setState({ hasFailed: false });
  };

  render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <ThemeProvider scheme="dark">
        <FailureScreen canLeaveShow={this.props.canLeaveShow} onRecover={this.recover} />
      </ThemeProvider>
    );
  }
}
