import { getEnvironment } from '../../store/environment';

/** Returns the gateway's payment sheet component, or null when no gateway is configured. */
export function usePaymentSheet() {
  return getEnvironment().PaymentSheet;
}
