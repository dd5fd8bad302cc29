import { Component, type ReactNode } from 'react';
import { EmptyState, ScreenFrame } from '..';
import { i18n } from '../../i18n';

interface RootErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface RootErrorBoundaryState {
  hasError: boolean;
}

export class RootErrorBoundary extends Component<RootErrorBoundaryProps, RootErrorBoundaryState> {
  override state: RootErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): RootErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScreenFrame>
        <EmptyState
          tone="danger"
          icon="alert-circle-outline"
          title={i18n.t('account:crash.title')}
          message={i18n.t('account:crash.message')}
          action={{
            label: i18n.t('account:crash.restart'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </ScreenFrame>
    );
  }
}
