export const SCREEN_SIZES = {
  smallPhone: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

export const CONNECTIONS = ['wifi', 'cellular', 'offline'] as const;

/** The state of the simulated device. The preview's controls change it, and so do end-to-end tests. */
export interface DeviceSettings {
  /** Size of the app's frame in a desktop window. A narrower window is filled. */
  screen: keyof typeof SCREEN_SIZES;
  connection: (typeof CONNECTIONS)[number];
  /** Free space of the simulated disk before the app's own files are subtracted. */
  freeMegabytes: number;
  /** Name of the signed-in cloud account; empty when signed out. */
  cloudAccount: string;
  /** The system's text size. */
  fontScale: number;
  /** Replaces `EXPO_PUBLIC_SERVER_URL` at the next launch. */
  serverUrl?: string;
}

export const DEVICE_SETTINGS_KEY = 'preview.device';

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  screen: 'phone',
  connection: 'wifi',
  freeMegabytes: 8000,
  cloudAccount: 'test-account',
  fontScale: 1,
};
