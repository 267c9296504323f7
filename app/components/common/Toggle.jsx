import { Text, View } from 'react-native';
import ToggleSwitch from 'toggle-switch-react-native';
import { useColors } from '../../hooks/common/useColors';
import Tappable from './Tappable';

/** A labelled switch. The whole line is the control; the knob only shows it. */
export default function Toggle({ label, hint, value, disabled, onChange }) {
  const colors = useColors();
  const flip = () => onChange(!value);
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={flip}
      className="min-h-11 flex-row items-center gap-3 active:opacity-60"
    >
      <View className="flex-1 gap-0.5">
        <Text className="text-base font-semibold text-ink">{label}</Text>
        {hint && <Text className="text-sm text-muted">{hint}</Text>}
      </View>
      <View aria-hidden inert style={{ pointerEvents: 'none' }}>
        <ToggleSwitch
          isOn={value}
          onColor={colors.accent}
          offColor={colors.neutral}
          onToggle={flip}
        />
      </View>
    </Tappable>
  );
}
