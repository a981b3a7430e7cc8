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
