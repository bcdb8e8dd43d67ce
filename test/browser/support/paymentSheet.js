const BUTTON_NAMES = {
  paid: 'Approve payment',
  failed: 'Decline payment',
  unknown: 'Leave unanswered',
};

/** Ends the stand-in payment sheet with `outcome`: 'paid', 'failed' or 'unknown'. */
export function completePaymentSheet(page, outcome) {
  return page.getByRole('button', { name: BUTTON_NAMES[outcome] }).click();
}
