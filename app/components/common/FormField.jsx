import Input from './Input';

/** An Input bound to the field at path `name` of a `useForm` form. */
export default function FormField({ form, name, ...input }) {
  const { value, touched, error } = form.getFieldMeta(name);
  return (
    <Input
      value={String(value ?? '')}
      error={touched ? error : undefined}
      onChangeText={text => form.setFieldValue(name, text)}
      {...input}
    />
  );
}
