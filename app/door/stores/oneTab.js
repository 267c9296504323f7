/** A phone runs one copy of the app. */
export const tabs = {
  oneAtATime: (name, work) => work(),
  tell() {},
  listen: () => () => {},
};
