import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { closeSheet, openSheet } from '../../components/overlay/overlays';
import { reportError } from '../../services/crashReports';
import { color } from '../../theme/theme';

/** Stands in for screens that failed to draw. The store and the sync carry on outside it. */
class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    reportError(error);
    // The sheet may be what failed, and would be drawn again.
    openSheet(null);
    closeSheet();
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <View role="main" style={styles.page}>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          line="Your sessions, scores and history are safe on this phone."
        >
          <Button title="Back to Home" onPress={() => this.setState({ crashed: false })} />
        </EmptyState>
      </View>
    );
  }
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: color.page } });

export default CrashBoundary;
