/* global document */
const POLL_INTERVAL_MS = 1000;

let displayedHtml = null;

/** Replaces the list only when it has changed, so that a selected code stays selected. */
async function refreshInbox() {
  const response = await fetch('/inbox').catch(() => null);
  if (!response?.ok) return;
  const html = await response.text();
  if (html === displayedHtml) return;
  displayedHtml = html;
  document.querySelector('#inbox').innerHTML = html;
}

refreshInbox();
setInterval(refreshInbox, POLL_INTERVAL_MS);
