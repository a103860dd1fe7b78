/** The web app belongs to the server that served it. */
export const presetServer = { address: location.origin, isFixed: true };
