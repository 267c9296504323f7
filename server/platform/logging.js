export const loggerOptions = {
  level: 'warn',
  serializers: {
    // A query may hold a session token, and a database error a row's values.
    req: request => ({
      method: request.method,
      path: request.url.split('?')[0],
    }),
    err: ({ name, message, code, stack }) => ({ name, message, code, stack }),
  },
};
