import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 300;

/** Covers a new screen for a moment: the second tap of a double tap was meant for the last one. */
const DoubleTapShield = () => {
  const [up, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return up && <View collapsable={false} style={StyleSheet.absoluteFill} />;
};

export default DoubleTapShield;
