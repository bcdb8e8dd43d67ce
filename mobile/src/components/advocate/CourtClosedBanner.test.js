import { render, screen } from '@testing-library/react-native';

import { setUpTestApp } from '../../testing/setUpTestApp';
import CourtClosedBanner from './CourtClosedBanner';

const TASK = { court: 'ROHINI', filingDate: '2027-01-20', status: 'posted', isCourtClosed: true };

beforeEach(() => {
  setUpTestApp();
});

test('a posted task names the court and the date of its closure', async () => {
  render(<CourtClosedBanner task={TASK} />);

  expect(await screen.findByText('Rohini is closed on 20 Jan 2027')).toBeOnTheScreen();
});

test.each([{ isCourtClosed: false }, { status: 'submitted' }, { status: 'cancelled' }])(
  'a task with %j has no warning',
  (overrides) => {
    render(<CourtClosedBanner task={{ ...TASK, ...overrides }} />);

    expect(screen.toJSON()).toBeNull();
  },
);
