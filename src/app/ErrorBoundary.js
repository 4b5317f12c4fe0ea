import { Component } from 'react';

/** After a render error, shows `FallbackComponent`, whose `onRetry` mounts `children` again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { FallbackComponent, children } = this.props;
    if (!this.state.hasError) return children;
    return <FallbackComponent onRetry={() => this.setState({ hasError: false })} />;
  }
}
