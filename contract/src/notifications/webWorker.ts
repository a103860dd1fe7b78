// What the web app and its service worker agree on.

/** An empty cache of this name stands from a sign-out until the next sign-in. Both can read it with no connection. */
export const SIGNED_OUT_MARK = 'signed-out';
