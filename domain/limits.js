export const MAX_SITE_NAME_LENGTH = 40;
export const MAX_ROOM_NAME_LENGTH = 30;
export const MAX_DEVICE_NAME_LENGTH = 60;
export const MAX_MODEL_LENGTH = 100;
export const MAX_LOCAL_ID_LENGTH = 300;
export const MAX_TANK_VOLUME_LITRES = 5000;

/** Per account. */
export const MAX_SITE_COUNT = 2000;
/** Per account. */
export const MAX_PASSKEY_COUNT = 20;
/** Per site. */
export const MAX_BRIDGE_COUNT = 10;
/** Per site. */
export const MAX_ROOM_COUNT = 100;
/** Per bridge. */
export const MAX_DEVICE_COUNT = 500;
/** Per `consumption` message. */
export const MAX_SAMPLE_COUNT = 1000;

export const MAX_REQUEST_BYTES = 100 * 1024;
export const MAX_BRIDGE_MESSAGE_BYTES = 1024 * 1024;
export const MAX_FIRMWARE_BYTES = 50 * 1024 * 1024;
