export const BLOCKER_REASONS = [
  'registry_objection',
  'counter_closed',
  'papers_missing',
  'cannot_attend',
];
