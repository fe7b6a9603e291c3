import { act, waitFor } from '@testing-library/react-native';

/** The system's notification tray and permission, in memory. */
export class TestNotifier {
  displayedNotifications = [];
  permissionRequestCount = 0;
  /** The user's answer to a permission request. */
  isPermissionAccepted = true;
  #isPermissionGranted = false;
  #pressListener = null;
  #initialPressData = null;

  openSettings = jest.fn();
  hasPermission = async () => this.#isPermissionGranted;

  requestPermission = async () => {
    this.permissionRequestCount += 1;
    this.#isPermissionGranted = this.isPermissionAccepted;
    return this.#isPermissionGranted;
  };

  async displayNotification(notification) {
    this.displayedNotifications.push(notification);
  }

  async clearNotifications() {
    this.displayedNotifications = [];
  }

  subscribeToPresses(listener) {
    this.#pressListener = listener;
    if (this.#initialPressData) listener(this.#initialPressData);
    this.#initialPressData = null;
    return () => {
      this.#pressListener = null;
    };
  }

  /** @returns {Promise<object>} The oldest notification in the tray. */
  async findNotification() {
    await waitFor(() => expect(this.displayedNotifications).not.toHaveLength(0));
    return this.displayedNotifications[0];
  }

  /** With the app closed, the press is delivered at the next launch. */
  async pressNotification() {
    const { data } = await this.findNotification();
    if (this.#pressListener) act(() => this.#pressListener(data));
    else this.#initialPressData = data;
  }
}
