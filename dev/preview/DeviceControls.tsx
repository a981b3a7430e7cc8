import { useStore } from 'zustand';

import { CONNECTIONS, type DeviceSettings } from './deviceSettings';
import { deviceStore } from './deviceStore';

interface SettingSelectProps<Name extends keyof DeviceSettings> {
  name: Name;
  label: string;
  values: readonly NonNullable<DeviceSettings[Name]>[];
}

function SettingSelect<Name extends keyof DeviceSettings>({ name, label, values }: SettingSelectProps<Name>) {
  const selectedValue = useStore(deviceStore, (settings) => settings[name]);

  return (
    <label>
      {label}
      <select
        value={selectedValue}
        onChange={(event) => deviceStore.setState({ [name]: values[event.target.selectedIndex] })}
      >
        {values.map((value) => (
          <option key={value} value={value}>
            {value || 'none'}
          </option>
        ))}
      </select>
    </label>
  );
}

/** The controls of the simulated device, shown beside the app's frame. */
export function DeviceControls() {
  return (
    <>
      <strong>Simulated device</strong>
      <SettingSelect name="screen" label="Screen" values={['smallPhone', 'phone', 'tablet']} />
      <SettingSelect name="fontScale" label="Text scale" values={[1, 1.3, 2]} />
      <SettingSelect name="connection" label="Connection" values={CONNECTIONS} />
      <SettingSelect name="freeMegabytes" label="Free space (MB)" values={[8000, 300, 30]} />
      <SettingSelect name="cloudAccount" label="Cloud account" values={['test-account', 'second-account', '']} />
    </>
  );
}
