import { toIstDate } from '@dasti/domain/istDates';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { AppError } from '../api/AppError';
import { EMPTY_FORM_VALUES } from '../components/wizard/draftValues';
import { accountStorage, clearAccountStorage } from '../store/accountStorage';
import { setUpTestApp, TEST_USER } from '../testing/setUpTestApp';
import AdvocateNavigator from './AdvocateNavigator';

jest.mock('../root/NavigationEffects', () => () => null);
jest.mock('expo-linking', () => ({
  createURL: () => 'dasti://',
  getLinkingURL: jest.fn(() => null),
  clearInitialURL: jest.fn(),
}));

const SERVER_DRAFT = {
  id: 'draft-1',
  advocateId: TEST_USER.id,
  status: 'draft',
  version: 0,
  court: 'ROHINI',
  service: 'CC',
  caseNumber: 'CS 9/2026',
  caseTitle: 'Arora v. State',
  filingDate: toIstDate(Date.now()),
  courtFeePaise: 0,
  pendingPayment: null,
};

let connection;

beforeEach(async () => {
  connection = setUpTestApp();
  await clearAccountStorage();
});

async function openLink(path) {
  jest.requireMock('expo-linking').getLinkingURL.mockReturnValueOnce(`dasti://${path}`);
  render(<AdvocateNavigator />);
  await screen.findByRole('button', { name: 'Back' });
}

async function openFeeReview() {
  await openLink('drafts/draft-1/review');
  await act(async () => connection.emitData('taskDetails/draft-1', SERVER_DRAFT));
  await act(async () => connection.emitData('serviceTypes', [{ id: 'CC', baseFeePaise: 300_00 }]));
}

function storeLocalDraft(values) {
  const draft = { id: 'draft-1', updatedAt: Date.now(), isOnServer: false, savedVersion: null };
  return accountStorage.setItem('drafts', [
    { ...draft, values: { ...EMPTY_FORM_VALUES, ...values } },
  ]);
}

/** Android's hardware button, or the header's button on iOS. */
async function pressBack() {
  await act(async () => {
    if (Platform.OS === 'android') DeviceEventEmitter.emit('hardwareBackPress');
    else fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  });
}

test('Back steps through the wizard to Home when a draft was resumed at step 3', async () => {
  await storeLocalDraft({ court: 'ROHINI', service: 'CC' });
  await openLink('drafts/draft-1/case');
  await screen.findByText('Step 3 of 4');

  await pressBack();
  expect(await screen.findByText('Step 2 of 4')).toBeOnTheScreen();
  await pressBack();
  expect(await screen.findByText('Step 1 of 4')).toBeOnTheScreen();
  await pressBack();
  expect(await screen.findByText('Untitled draft')).toBeOnTheScreen();
});

test('a link to Fee Review opens step 3 while the draft has unsaved input', async () => {
  await storeLocalDraft({ court: 'ROHINI', service: 'CC', caseNumber: 'CS 10/2026' });
  await openLink('drafts/draft-1/review');
  await act(async () => connection.emitData('taskDetails/draft-1', SERVER_DRAFT));

  expect(await screen.findByLabelText('Case number')).toHaveDisplayValue('CS 10/2026');
});

test('a chosen kind of copy can be cleared again', async () => {
  await storeLocalDraft({ court: 'ROHINI', service: 'CC', copyUrgency: 'urgent' });
  await openLink('drafts/draft-1/case');
  const urgentOption = await screen.findByRole('radio', { name: 'Urgent', checked: true });

  await act(async () => fireEvent.press(urgentOption));

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('Fee Review does not count documents that failed to load', async () => {
  await openFeeReview();

  await act(async () => connection.emitError('tasks/draft-1/documents', new AppError('internal')));

  expect(screen.getByRole('button', { name: /document/i })).not.toHaveTextContent(/\d/);
});

test('without a payment sheet, Pay is disabled and says why', async () => {
  await openFeeReview();

  expect(screen.getByRole('button', { name: 'Pay ₹389.40' })).toBeDisabled();
  expect(screen.getByText(/cannot take payments yet/)).toBeOnTheScreen();
});
