import Input from './Input';

/** A search field: its label is its placeholder, and typing is left as it is. */
export default function SearchInput({ label, ...input }) {
  return (
    <Input
      hideLabel
      label={label}
      placeholder={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      {...input}
    />
  );
}
