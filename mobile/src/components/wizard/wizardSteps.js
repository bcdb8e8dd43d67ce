/** The route names of the steps, in order. Each step is a stack screen with a URL of its own. */
export const WIZARD_STEPS = ['DraftCourt', 'DraftService', 'DraftCase', 'DraftDocuments'];

/** Returns the name of the route at which work on `draft` continues. */
export function getResumeRoute({ values, task, isSaved }) {
  if (values.court === null) return 'DraftCourt';
  if (values.service === null) return 'DraftService';
  if (!isSaved) return 'DraftCase';
  return task?.pendingPayment ? 'FeeReview' : 'DraftDocuments';
}

/** A link or the browser's Forward button can name a route whose earlier steps are incomplete. */
export function canOpenRoute(draft, routeName) {
  const allowedSteps = WIZARD_STEPS.slice(0, WIZARD_STEPS.indexOf(getResumeRoute(draft)) + 1);
  return draft.isSaved || allowedSteps.includes(routeName);
}
