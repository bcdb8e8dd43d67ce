/**
 * Posts webhooks to `url` in the background, as a gateway does, so a webhook races the app's own
 * check. `flush` resolves when every delivery has ended. A failed delivery is left to the sweep.
 */
export function createWebhookSender(url) {
  const deliveries = [];

  async function deliverWebhook({ rawBody, headers }) {
    const response = await fetch(url, {
      method: 'POST',
      headers: { ...headers, 'Content-Type': 'application/json' },
      body: rawBody,
    });
    if (!response.ok) throw new Error(`status ${response.status}`);
  }

  return {
    send(webhook) {
      const logFailure = (error) => console.warn(`Webhook delivery failed: ${error.message}`);
      deliveries.push(deliverWebhook(webhook).catch(logFailure));
    },
    flush: () => Promise.all(deliveries.splice(0)),
  };
}
