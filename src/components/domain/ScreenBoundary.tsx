import { Component, type ContextType, type ReactNode } from 'react';
import { StoresContext } from '../../contexts/stores';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';

interface Props {
  bar?: ReactNode;
  children: ReactNode;
}

/** Keeps a crash to its own tab or screen, and logs it. */
export class ScreenBoundary extends Component<Props, { crashed: boolean }> {
  static override contextType = StoresContext;
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override componentDidCatch(error: unknown) {
    (this.context as ContextType<typeof StoresContext>)?.activity.logCrash(error);
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Page bar={this.props.bar}>
        <EmptyState
          level={1}
          icon="construct-outline"
          tone="amber"
          title="This screen ran into a problem"
          message="What you have saved is safe, and the rest of Hodie still works."
          action={{ label: 'Try again', onPress: () => this.setState({ crashed: false }) }}
        />
      </Page>
    );
  }
}
