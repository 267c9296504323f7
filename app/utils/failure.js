/** An error that the app found itself. Its sentence is `errors.<word>`. */
export const failure = (word, { cause, fields } = {}) =>
  Object.assign(new Error(word, { cause }), { word, fields });
