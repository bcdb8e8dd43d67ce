import { useEffect, useState } from 'react';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import Root from './src/root/Root';
import { startApp } from './src/root/startApp';

/**
 * `connection` comes from `createConnection`. `PaymentSheet` is the gateway's component, or null
 * when no gateway is configured. `settings` is `{ supportEmail }`.
 */
export default function App({ connection, PaymentSheet, settings }) {
  const [isStarted, setIsStarted] = useState(false);
  const [environment] = useState({ connection, PaymentSheet, settings });

  useEffect(() => startApp(environment, () => setIsStarted(true)), [environment]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {isStarted && <Root />}
    </SafeAreaProvider>
  );
}
