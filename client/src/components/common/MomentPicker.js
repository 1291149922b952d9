import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { dateAt, dayOf, timeOf } from '../../../../core/days.js';
import { isDark } from '../../constants/theme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';

/** Makes `children` open the platform's picker. `mode` "date" holds "2026-03-10" and "time" holds "07:30". */
export function MomentPicker({ mode, label, value, onChange, style, children }) {
  const [open, setOpen] = useState(false);
  const isDate = mode === 'date';
  const close = () => setOpen(false);
  // Android's picker is a dialog of its own; iOS draws into our sheet.
  const inSheet = Platform.OS === 'ios';
  const picker = open && (
    <DateTimePicker
      mode={mode}
      value={isDate ? dateAt(value) : dateAt('2001-01-01', value)}
      display={inSheet ? { date: 'inline', time: 'spinner' }[mode] : 'default'}
      themeVariant={isDark ? 'dark' : 'light'}
      onDismiss={close}
      onValueChange={(_, picked) => {
        if (!inSheet) close();
        onChange(isDate ? dayOf(picked) : timeOf(picked));
      }}
    />
  );
  return (
    <>
      <Tappable aria-label={label} aria-valuetext={value} onPress={() => setOpen(true)} style={style}>
        {children}
      </Tappable>
      {open && inSheet ? (
        <Sheet title={label} onClose={close}>
          {picker}
          <Button label="Done" onPress={close} />
        </Sheet>
      ) : (
        picker
      )}
    </>
  );
}
