/**
 * Unlike `setOffline`, this lets the app's own files load, as they do from a phone's disk.
 * Firestore's requests are left unanswered, because its SDK probes google.com when one fails.
 */
export async function blockBackend(page, appUrl) {
  await page.route(
    (url) => url.origin !== new URL(appUrl).origin,
    (route) => route.abort(),
  );
  await page.route(/google\.firestore\.v1/, () => {});
}
