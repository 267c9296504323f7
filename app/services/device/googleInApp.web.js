/** The web app uses the server's web client. */
export const appClientFlow = () => null;
