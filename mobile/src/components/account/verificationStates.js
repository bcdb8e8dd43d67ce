const APPEARANCES = {
  missing: { tone: 'info', icon: 'shield-outline' },
  pending: { tone: 'warning', icon: 'time-outline' },
  approved: { tone: 'success', icon: 'shield-checkmark' },
  rejected: { tone: 'danger', icon: 'alert-circle-outline' },
};

/** Returns how the verification state of `user` is shown. The keys are in the `account` namespace. */
export function describeVerification(user) {
  const state = user.role === 'operator' ? 'approved' : (user.verificationState ?? 'missing');
  const variant = state === 'pending' ? `pending.${user.role}` : state;
  return {
    state,
    ...APPEARANCES[state],
    titleKey: `verification.states.${variant}.title`,
    messageKey: `verification.states.${variant}.message`,
  };
}
