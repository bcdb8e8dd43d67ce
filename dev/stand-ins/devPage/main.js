import { callStandIn } from './callStandIn.js';

const POLL_INTERVAL_MS = 1000;
const MAX_ROW_COUNT = 30;
const CLOCK_STEP_MINUTES = { '+5 min': 5, '+15 min': 15, '+1 hour': 60, '+1 day': 24 * 60 };
const timeFormat = new Intl.DateTimeFormat('en-IN', {
  dateStyle: 'full',
  timeStyle: 'short',
  timeZone: 'Asia/Kolkata',
});
const rupeeFormat = new Intl.NumberFormat('en-IN', { style: 'currency', currency: 'INR' });

const getElement = (id) => document.getElementById(id);

function createElement(tagName, className, ...children) {
  const element = Object.assign(document.createElement(tagName), { className });
  element.append(...children);
  return element;
}

function showError(error) {
  getElement('error').textContent = `${error.message}. Check that npm run dev is running.`;
}

function createButton(title, methodPath, ...args) {
  const button = createElement('button', '', title);
  button.addEventListener('click', async () => {
    button.disabled = true;
    await callStandIn(location.origin, methodPath, ...args).then(refreshPage, showError);
    button.disabled = false;
  });
  return button;
}

function createRow(title, detail, ...children) {
  const heading = [createElement('strong', '', title), createElement('span', 'detail', detail)];
  return createElement('li', '', ...heading, ...children);
}

function createPaymentRow({ gatewayRef, amountPaise }) {
  const actions = createElement(
    'div',
    'actions',
    createButton('Approve', 'gateway/completePayment', gatewayRef, 'paid'),
    createButton('Decline', 'gateway/completePayment', gatewayRef, 'failed'),
  );
  return createRow(rupeeFormat.format(amountPaise / 100), gatewayRef, actions);
}

function createAppLink([role, href]) {
  return Object.assign(createElement('a', '', `Open the ${role}’s window`), { href, target: role });
}

const renderedItems = new Map();

/** Leaves an unchanged list alone, so that polling does not clear a text selection. */
function renderList(id, items, createItemRow) {
  const itemsJson = JSON.stringify(items);
  if (renderedItems.get(id) === itemsJson) return;
  renderedItems.set(id, itemsJson);
  getElement(id).replaceChildren(...items.map(createItemRow));
}

function renderState({ appUrlsByRole, now, logins, messages, notifications, pendingPayments }) {
  const selectNewest = (items) => items.slice(-MAX_ROW_COUNT).reverse();
  getElement('error').textContent = '';
  renderList('appLinks', Object.entries(appUrlsByRole), createAppLink);
  getElement('now').textContent = `${timeFormat.format(now)} IST`;
  renderList('pendingPayments', pendingPayments, createPaymentRow);
  renderList('logins', logins, ({ email, description }) => createRow(email, description));
  renderList('messages', selectNewest(messages), ({ to, subject, text }) =>
    createRow(subject, to, createElement('p', 'body', text.trim())),
  );
  renderList('notifications', selectNewest(notifications), ({ userId, kind, taskId }) =>
    createRow(kind, `user ${userId}, task ${taskId ?? 'none'}`),
  );
}

function refreshPage() {
  return callStandIn(location.origin, 'devPage/getState').then(renderState, showError);
}

for (const [title, minuteCount] of Object.entries(CLOCK_STEP_MINUTES)) {
  getElement('clockButtons').append(
    createButton(title, 'devPage/advanceClock', minuteCount * 60_000),
  );
}
refreshPage();
setInterval(refreshPage, POLL_INTERVAL_MS);
