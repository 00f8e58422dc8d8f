import { Component, type ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { i18n } from '../../i18n';
import { WholeScreen } from '../../components/WholeScreen';

interface Props {
  onCrash(error: unknown): void;
  children: ReactNode;
}

interface State {
  crashed: boolean;
}

/** Shows a way back when a screen throws. React offers this only to a class. */
export class CrashBoundary extends Component<Props, State> {
  state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onCrash(error);
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <WholeScreen>
        <EmptyState
          icon="alert-circle-outline"
          title={i18n.t('common.startup.crashed')}
          help={i18n.t('common.startup.crashedHelp')}
          action={{
            label: i18n.t('common.startup.backHome'),
            onPress: () => this.setState({ crashed: false }),
          }}
        />
      </WholeScreen>
    );
  }
}
