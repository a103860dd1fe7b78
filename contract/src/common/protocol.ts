/** On every answer of the API, holding the server's epoch. A Wi-Fi portal's page does not have it. */
export const EPOCH_HEADER = 'x-crew-travel';
/** On every answer to a session: the version of the table at `GET /zones`. */
export const ZONE_RULES_HEADER = 'x-zone-rules';
export const ACTING_AS_HEADER = 'x-acting-as';
/** On a sign-in: a random secret by which the server knows the device again, and spares it others' guesses. */
export const DEVICE_KEY_HEADER = 'x-device-key';

/** Error codes that the app acts on, beyond showing their message. */
export const SESSION_EXPIRED = 'sessionExpired';
export const ACCOUNT_DEACTIVATED = 'accountDeactivated';
export const NOT_REPRESENTED = 'notRepresented';
export const PLAN_CONFLICT = 'planConflict';

export const FORMER_MEMBER = 'Former member';
