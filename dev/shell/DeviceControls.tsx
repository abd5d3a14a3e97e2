import type { DeviceSettings } from '../device/deviceSettings';
import { osakaStation, townCenter, townEdge } from '../device/positions';
import { useDeviceSettings } from '../device/stores';

const PERMISSION_OPTIONS = {
  'Not asked yet': 'undetermined',
  Allowed: 'granted',
  Denied: 'denied',
} as const;

interface SettingSelectProps<Name extends keyof DeviceSettings> {
  label: string;
  name: Name;
  /** The setting's values by their label. */
  options: Record<string, DeviceSettings[Name]>;
}

function SettingSelect<Name extends keyof DeviceSettings>({
  label,
  name,
  options,
}: SettingSelectProps<Name>) {
  const value = useDeviceSettings(settings => settings[name]);
  return (
    <label>
      {label}
      <select
        value={JSON.stringify(value)}
        onChange={({ target }) =>
          useDeviceSettings.setState({
            [name]: JSON.parse(target.value) as DeviceSettings[Name],
          })
        }
      >
        {Object.entries(options).map(([optionLabel, optionValue]) => (
          <option key={optionLabel} value={JSON.stringify(optionValue)}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

export function DeviceControls() {
  return (
    <>
      <SettingSelect
        label="Network"
        name="isOnline"
        options={{ Online: true, Offline: false }}
      />
      <SettingSelect
        label="Notifications"
        name="notificationPermission"
        options={PERMISSION_OPTIONS}
      />
      <SettingSelect
        label="Location"
        name="locationPermission"
        options={PERMISSION_OPTIONS}
      />
      <SettingSelect
        label="Position"
        name="position"
        options={{
          'Town centre': townCenter,
          'Edge of town': townEdge,
          Osaka: osakaStation,
          'No fix': null,
        }}
      />
      <SettingSelect
        label="Maps app"
        name="hasMapsApp"
        options={{ Installed: true, Missing: false }}
      />
      <SettingSelect
        label="Text size"
        name="textScale"
        options={{ '100%': 1, '130%': 1.3, '160%': 1.6, '200%': 2 }}
      />
    </>
  );
}
