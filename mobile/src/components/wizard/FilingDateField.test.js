import { render, screen } from '@testing-library/react-native';

import { flushPromises } from '../../testing/flushPromises';
import { setUpTestApp } from '../../testing/setUpTestApp';
import FilingDateField from './FilingDateField';

const CLOSED_DATE = '2027-01-20';
const COURT_DAYS = {
  today: '2027-01-11',
  getClosure: (date) => (date === CLOSED_DATE ? { code: 'closure' } : null),
  findOpenDate: (date) => date,
};

async function renderField(value) {
  setUpTestApp();
  render(<FilingDateField courtDays={COURT_DAYS} value={value} onChange={jest.fn()} />);
  await flushPromises();
}

test('an open date has the hint that the court is open today', async () => {
  await renderField(COURT_DAYS.today);

  expect(screen.getByText('The court is open today.')).toBeOnTheScreen();
});

test('a closed date has no hint that the court is open today', async () => {
  await renderField(CLOSED_DATE);

  expect(screen.queryByText('The court is open today.')).toBeNull();
});
