import { SERVICE_CATEGORIES } from '@dasti/domain/services';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { i18n } from '../../i18n/i18n';
import { flushPromises } from '../../testing/flushPromises';
import { setUpTestApp } from '../../testing/setUpTestApp';
import ServiceOption from './ServiceOption';

test('a service that is added to the domain and named in its terms can be chosen', async () => {
  setUpTestApp();
  SERVICE_CATEGORIES.processingFee.codes.push('PF_COURIER');
  i18n.addResource('en', 'terms', 'service.PF_COURIER', 'Process fee by courier');
  const onChange = jest.fn();
  const baseFees = { PF: 200_00, PF_RC: 250_00, PF_COURIER: 300_00 };
  render(
    <ServiceOption category="processingFee" baseFees={baseFees} service="PF" onChange={onChange} />,
  );
  await flushPromises();

  fireEvent.press(screen.getByRole('radio', { name: 'Process fee by courier' }));

  expect(onChange).toHaveBeenCalledWith('PF_COURIER');
});
