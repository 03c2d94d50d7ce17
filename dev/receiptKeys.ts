/** The receipt that the store account owns. Only `restore` finds it on a new device. */
export const STORE_RECEIPT_KEY = 'dev:store-receipt';

/** The receipt that this device holds. */
export const DEVICE_RECEIPT_KEY = 'dev:device-receipt';
