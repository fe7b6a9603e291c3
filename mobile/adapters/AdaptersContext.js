import { createContext } from 'react';

/**
 * The platform services that an entry point hands to `App`.
 *
 * @typedef {object} Adapters
 * @property {KeyValueStorage} secureStorage Encrypted storage for the session.
 * @property {KeyValueStorage} cacheStorage Unencrypted storage for the offline cache.
 * @property {(options: { healthUrl: string, onChange: Function }) => Function} subscribeToNetwork
 * @property {Function} showAlert Has the signature of `Alert.alert`.
 * @property {import('react').ComponentType<DateTimePickerProps>} DateTimePicker Open while mounted.
 * @property {PushGateway} pushGateway
 * @property {Notifier} notifier
 * @property {Passkeys} passkeys
 * @property {(url: string, token: string) => WebSocket} openWebSocket
 * @property {string | Function} httpAdapter The `adapter` option of axios.
 *
 * @typedef {object} DateTimePickerProps
 * @property {string} title
 * @property {'datetime' | 'time'} mode `time` keeps the date of `value`.
 * @property {Date} value
 * @property {string} timeZone The IANA zone in which the user reads and enters the value.
 * @property {Date} [minimumDate]
 * @property {(date: Date) => void} onConfirm
 * @property {() => void} onCancel
 *
 * @typedef {object} PushGateway Delivers an account's Notification records to the phone.
 * @property {(token: string | null) => void} register Takes the session token; null unregisters.
 * @property {(listener: (notification: object) => void) => Function} onMessage The result
 *   unsubscribes.
 *
 * @typedef {object} Notifier Displays system notifications.
 * @property {() => Promise<boolean>} hasPermission
 * @property {() => Promise<boolean>} requestPermission
 * @property {() => Promise<void>} openSettings Opens the app's page of the system settings.
 * @property {(notification: { id: string, title: string, subtitle: string, body: string,
 *   channel: { id: string, name: string, isUrgent: boolean }, data: object }) => Promise<void>
 *   } displayNotification
 * @property {() => Promise<void>} clearNotifications
 * @property {(listener: (data: object) => void) => Function} subscribeToPresses For one listener,
 *   which also receives a press from before it subscribed. The result unsubscribes.
 *
 * @typedef {object} Passkeys Takes and returns WebAuthn's JSON forms. A prompt that the user closes
 *   resolves with null; a failure rejects with a `code` that is a key of the `errors` namespace.
 * @property {() => boolean} isSupported
 * @property {(options: object) => Promise<object | null>} createCredential
 * @property {(options: object) => Promise<object | null>} getCredential
 *
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */
export const AdaptersContext = createContext(null);
