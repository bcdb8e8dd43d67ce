export const STATUS_APPEARANCES = {
  draft: { tone: 'neutral', icon: 'create' },
  posted: { tone: 'warning', icon: 'megaphone' },
  accepted: { tone: 'info', icon: 'person' },
  on_the_way: { tone: 'info', icon: 'walk' },
  at_court: { tone: 'info', icon: 'business' },
  submitted: { tone: 'success', icon: 'receipt' },
  done: { tone: 'success', icon: 'checkmark-done' },
  cancelled: { tone: 'danger', icon: 'close' },
};
