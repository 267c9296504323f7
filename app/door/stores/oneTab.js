/** A phone runs one copy of the app. */
export const tabs = {
  oneAtATime: (name, work) => work(),
  lead(name, setLeading) {
    setLeading(true);
    return () => {};
  },
  tell() {},
  listen: () => () => {},
};
