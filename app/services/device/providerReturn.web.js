/** The pop-up comes back to the app, and `launch` hands its answer over. */
export function returnAddresses(serverUrl) {
  const redirectUri = `${serverUrl}/app/provider-answer`;
  return { redirectUri, returnUrl: redirectUri };
}
