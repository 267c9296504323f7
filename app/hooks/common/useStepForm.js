import { useForm } from './useForm';

/** A `useForm` that keeps a failed submit's error in view, as its `status`. */
export function useStepForm({ submit, ...options }) {
  const form = useForm({
    ...options,
    submit(values) {
      form.setStatus(undefined);
      return submit(values);
    },
    onError: error => form.setStatus(error),
  });
  return form;
}
