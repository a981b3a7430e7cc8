import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Settings } from '@/lib/settings/settings';

import { useServices } from './useServices';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServices().settings, (settings) => settings[key]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useMutation({ mutationFn: useServices().settings.updateSettings }).mutate;
}

/** Returns the `value` and `onChange` props of a control for one setting. */
export function useSettingControl<Key extends keyof Settings>(key: Key) {
  const updateSettings = useUpdateSettings();
  return { value: useSetting(key), onChange: (value: Settings[Key]) => updateSettings({ [key]: value }) };
}
