import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet, View } from 'react-native';

import { size } from '@/constants/theme';

import { usePalette, useScheme } from './palette';
import type { TimePickerProps } from './TimePicker.types';

/** The iOS picker. Android and the web have their own files. */
export function TimePicker({
  label,
  mode,
  value,
  onChange,
  earliest,
  latest,
  disabled,
}: TimePickerProps) {
  const { accent } = usePalette();
  const scheme = useScheme();
  return (
    <View style={styles.frame}>
      {value && (
        <DateTimePicker
          accessibilityLabel={label}
          mode={mode}
          display="compact"
          value={value}
          minimumDate={earliest}
          maximumDate={latest}
          disabled={disabled}
          accentColor={accent}
          themeVariant={scheme}
          onValueChange={(_event, date) => onChange(date)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: size.control, alignItems: 'flex-start', justifyContent: 'center' },
});
