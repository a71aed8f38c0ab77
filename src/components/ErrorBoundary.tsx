import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ThemeProvider, useTheme } from '../theme/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  /** Called before the children are mounted again. */
  onRecover?(): void;
  children: ReactNode;
}

function FailureScreen({ onRecover }: { onRecover(): void }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={tw('absolute inset-0 bg-background')}>
      <EmptyState
        icon={TriangleAlert}
        title={t('errors.screen.title')}
        message={t('errors.screen.message')}
      >
        <Button
          size="large"
          variant="primary"
          label={t('errors.screen.action')}
          onPress={onRecover}
        />
      </EmptyState>
    </View>
  );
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
        <FailureScreen onRecover={this.recover} />
      </ThemeProvider>
    );
  }
}
