import {Component, type ReactNode} from 'react';
import {i18n} from '@/i18n/i18n';
import {Stack} from '../atoms/Stack';
import {EmptyState} from '../molecules/EmptyState';

interface Props {
  onError?: (error: Error) => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, {failed: boolean}> {
  override state = {failed: false};

  static getDerivedStateFromError(): {failed: boolean} {
    return {failed: true};
  }

  override componentDidCatch(error: Error): void {
    this.props.onError?.(error);
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Stack grow justify="center">
        <EmptyState
          icon="error-outline"
          tone="overdue"
          title={i18n.t('crash.title')}
          message={i18n.t('crash.message')}
          action={{
            label: i18n.t('retry'),
            onPress: () => this.setState({failed: false}),
          }}
        />
      </Stack>
    );
  }
}
