export default function WallTimeInput({
  label,
  value,
  isInvalid,
  box,
  onChange,
}) {
  return (
    <input
      type="datetime-local"
      aria-label={label}
      aria-invalid={isInvalid}
      value={value}
      // Without it, Chromium waits for a year of six digits.
      max="2999-12-31T23:59"
      onChange={event => onChange(event.target.value)}
      className={`w-full appearance-none text-base text-ink ${box}`}
      style={{ fontFamily: 'system-ui' }}
    />
  );
}
