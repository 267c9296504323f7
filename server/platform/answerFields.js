// The parts from which routes describe their answers, for /openapi.json.
import { array, boolean, number, object, string } from '../../rules/fields.js';

export const text = () => string().required();
export const textOrNull = () => string().nullable().defined();
export const optionalText = () => string().nullable();
export const count = () => number().integer().required();
export const flag = () => boolean().required();
export const listOf = fields => array(object(fields)).required();

/** One page of a list, and the cursor that asks for the next. */
export const pageOf = (name, row) =>
  object({ [name]: array(row).required(), cursor: textOrNull() });

/** Fields of one kind, from their names with spaces between. */
export const all = (schema, names) =>
  Object.fromEntries(names.split(' ').map(name => [name, schema]));
export const texts = names => all(text(), names);
export const optionalTexts = names => all(optionalText(), names);
export const counts = names => all(count(), names);
