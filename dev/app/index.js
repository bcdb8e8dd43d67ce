import App from '@dasti/mobile/App';
import { createConnection } from '@dasti/mobile/src/api/createConnection';
import { registerRootComponent } from 'expo';
import { DEV_FIREBASE_OPTIONS, getPorts, getUrls } from '../addresses';
import { DEV_SETTINGS } from '../settings';
import { stackAddress } from './stackAddress';
import StandInPaymentSheet from './StandInPaymentSheet';

const urls = getUrls(stackAddress);
const ports = getPorts(stackAddress.basePort);
const settings = { supportEmail: DEV_SETTINGS.supportEmail };

const connection = createConnection({
  firebaseOptions: DEV_FIREBASE_OPTIONS,
  functionsUrl: urls.functions,
  configureAuth: (auth, sdk) => sdk.connectAuthEmulator(auth, urls.auth, { disableWarnings: true }),
  configureFirestore: (db, sdk) =>
    sdk.connectFirestoreEmulator(db, stackAddress.host, ports.firestore),
});

/** Defers the sheet's evaluation, so that this entry point starts with the same modules as production's. */
function LazyPaymentSheet(props) {
  return <StandInPaymentSheet {...props} />;
}

function DevApp() {
  return <App connection={connection} PaymentSheet={LazyPaymentSheet} settings={settings} />;
}

registerRootComponent(DevApp);
