import './notifier.css';

const DISPLAY_DURATION_MS = 8000;

let pressListener = null;

// Setting this localStorage item shows the app's states without the permission.
async function hasPermission() {
  return localStorage.getItem('notificationPermission') !== 'denied';
}

async function clearNotifications() {
  document.querySelector('.notification')?.remove();
}

async function displayNotification({ title, subtitle, body, data }) {
  const banner = Object.assign(document.createElement('button'), {
    className: 'notification',
    textContent: [title, subtitle, body].join('\n'),
    onclick: () => {
      banner.remove();
      pressListener?.(data);
    },
  });
  clearNotifications();
  document.body.append(banner);
  setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
}

function subscribeToPresses(listener) {
  pressListener = listener;
  return () => {
    pressListener = null;
  };
}

/** Shows each system notification as a banner in the page. */
export const notifier = {
  hasPermission,
  requestPermission: hasPermission,
  openSettings: async () => localStorage.removeItem('notificationPermission'),
  displayNotification,
  clearNotifications,
  subscribeToPresses,
};
