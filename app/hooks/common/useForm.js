import { setIn, useFormik } from 'formik';
import { check } from '../../../rules/fields';
import { toastError } from '../../utils/toast';

const asFormikErrors = (fields = {}) =>
  Object.entries(fields).reduce(
    (errors, [path, problem]) => setIn(errors, path, problem),
    {},
  );

/**
 * A Formik form on a schema from rules/. `submit` gets the cast values. If it
 * throws, what was typed stays, and the server's `fields` show in place.
 */
export function useForm({
  schema,
  initialValues,
  submit,
  onError = toastError,
}) {
  return useFormik({
    initialValues,
    validate: values => asFormikErrors(check(schema, values).fields),
    async onSubmit(values, form) {
      try {
        await submit(check(schema, values).value, form);
      } catch (error) {
        form.setErrors(asFormikErrors(error.fields));
        onError(error);
      }
    },
  });
}
