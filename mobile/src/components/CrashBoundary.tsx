import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { Screen } from './Screen';
import { EmptyState } from './States';

interface Props {
  /** Left out where there is nowhere to go back to. */
  onBack?: () => void;
  children: ReactNode;
}

/** Keeps a fault in one screen from taking down the app, and the report queue with it. */
export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    const { onBack, children } = this.props;
    if (!this.state.crashed) return children;
    return (
      <Screen>
        <EmptyState icon="construct-outline" tone="orange" message={t('crashed')}>
          <Button label={t('tryAgain')} onPress={() => this.setState({ crashed: false })} />
          {onBack && <Button kind="quiet" label={t('goBack')} onPress={onBack} />}
        </EmptyState>
      </Screen>
    );
  }
}
