import { registerRootComponent } from 'expo';
import App from './App';
import { createConnection } from './src/api/createConnection';
import { parseSettings } from './src/settings/parseSettings';

// Expo inlines a variable only where it is written out in full as `process.env.EXPO_PUBLIC_NAME`.
const { firebaseOptions, functionsUrl, supportEmail } = parseSettings({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
  EXPO_PUBLIC_SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
});
const connection = createConnection({ firebaseOptions, functionsUrl });
const settings = { supportEmail };

function ProductionApp() {
  return <App connection={connection} PaymentSheet={null} settings={settings} />;
}

registerRootComponent(ProductionApp);
