import type { DateTimePickerProps } from '@/device';

export function BrowserDateTimePicker({ label, mode, value, onChange, onClose }: DateTimePickerProps) {
  return (
    <input
      autoFocus
      type={mode}
      aria-label={`${label} picker`}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      onKeyDown={({ key, currentTarget }) => {
        if (key !== 'Enter') return;
        onChange(currentTarget.value || value);
        onClose();
      }}
      style={{ padding: 12, font: '16px Inter_400Regular', colorScheme: 'light dark' }}
    />
  );
}
