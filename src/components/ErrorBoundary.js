import { Component } from 'react';

/** Shows `fallback` after a render error. Its onReset prop mounts `children` afresh. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { fallback: Fallback, children } = this.props;
    if (!this.state.hasError) return children;
    return <Fallback onReset={() => this.setState({ hasError: false })} />;
  }
}
