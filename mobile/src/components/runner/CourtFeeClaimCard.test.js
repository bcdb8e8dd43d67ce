import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { setUpTestApp, TEST_USER } from '../../testing/setUpTestApp';
import CourtFeeClaimCard from './CourtFeeClaimCard';

const TASK = {
  id: 'task-1',
  status: 'done',
  runnerId: TEST_USER.id,
  courtFeePaise: 150_00,
  windowEndsAt: 1,
};
const CLAIM = { id: 'task-1', amountPaise: 200_00 };

test('a claim whose reply was lost does not reopen its sheet when it is rejected', async () => {
  const connection = setUpTestApp({
    user: { role: 'runner' },
    runnerProfile: { approved: true, courts: ['ROHINI'] },
  });
  const emitClaims = (claims) => act(async () => connection.emitData('courtFeeClaims', claims));
  render(<CourtFeeClaimCard task={TASK} />);
  await act(async () => {});
  await emitClaims([]);
  fireEvent.press(screen.getByRole('button', { name: 'Claim court fee' }));
  await screen.findByRole('button', { name: 'Send claim' });

  await emitClaims([{ ...CLAIM, state: 'open' }]);
  await emitClaims([{ ...CLAIM, state: 'rejected' }]);

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});
