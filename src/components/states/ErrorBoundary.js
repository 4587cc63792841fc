import { t } from 'i18next';
import { Component } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Surface } from 'react-native-paper';

import { radii } from '../../constants/theme';
import { EmptyState } from './EmptyState';

/** Replaces a tree that failed to render. Its fallback depends on no provider but the theme. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Surface mode="flat" style={styles.screen}>
        <EmptyState
          isPlain
          icon="alert-circle-outline"
          tone="danger"
          title={t('states.crashTitle')}
          message={t('states.crashMessage')}
        >
          <Button
            mode="contained"
            onPress={() => this.setState({ hasError: false })}
            style={styles.button}
            contentStyle={styles.buttonContent}
          >
            {t('common.retry')}
          </Button>
        </EmptyState>
      </Surface>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
  button: { borderRadius: radii.control },
  buttonContent: { minHeight: 48 },
});
