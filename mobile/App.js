import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { colors } from './src/constants/theme';
import Root from './src/root/Root';
import { startApp } from './src/root/startApp';

/**
 * `connection` comes from `createConnection`. `PaymentSheet` is the gateway's component, or null
 * when no gateway is configured. `settings` is `{ supportEmail }`.
 */
export default function App({ connection, PaymentSheet, settings }) {
  const [isStarted, setIsStarted] = useState(false);
  const [environment] = useState({ connection, PaymentSheet, settings });

  useEffect(() => {
    startApp(environment).then(() => setIsStarted(true));
  }, [environment]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.root}>
      {isStarted && <Root />}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  // The splash screen's colour, so that nothing flashes before the first screen.
  root: { backgroundColor: colors.navy },
});
