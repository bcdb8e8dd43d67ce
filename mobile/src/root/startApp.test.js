import { render, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import App from '../../App';
import { createConnection } from '../api/createConnection';

function mockDeferredModule(name) {
  throw new Error(`${name} was evaluated before sign-in.`);
}

jest.mock('firebase/app', () => mockDeferredModule('firebase'));
jest.mock('@react-navigation/native', () => mockDeferredModule('React Navigation'));
jest.mock('@tanstack/react-query', () => mockDeferredModule('React Query'));
jest.mock('date-fns/format', () => mockDeferredModule('date-fns'));
jest.mock('react-native-uuid', () => mockDeferredModule('react-native-uuid'));
jest.mock('../components/ui/SheetPanel', () => mockDeferredModule('SheetPanel'));
jest.mock('zod/mini', () => mockDeferredModule('zod'));
jest.mock('react-hook-form', () => mockDeferredModule('React Hook Form'));
jest.mock('../i18n/signedInResources', () => mockDeferredModule('signedInResources'));
jest.mock('expo-linking', () => ({ getLinkingURL: () => null }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  [['en'], 'Send code'],
  [['pa', 'hi'], 'कोड भेजें'],
  [['ta'], 'Send code'],
])(
  'with the device languages %j, sign-in opens without the signed-in modules',
  async (languageCodes, buttonName) => {
    getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
    const connection = createConnection({ firebaseOptions: {}, functionsUrl: 'http://127.0.0.1' });
    render(<App connection={connection} PaymentSheet={null} settings={{}} />);
    expect(await screen.findByRole('button', { name: buttonName })).toBeVisible();
  },
);
