import { Component } from 'react';
import { i18n } from '../services/i18n';
import { FailedState } from './EmptyState';

/** Offers a fresh start when a screen fails to draw, in place of a blank app. */
export class CrashGuard extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    const error = { message: i18n.t('common.crashed') };
    return <FailedState error={error} retry={() => this.setState({ hasCrashed: false })} />;
  }
}
