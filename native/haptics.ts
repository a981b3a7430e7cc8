import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** Android's own feedback respects the system setting and needs no vibration permission. */
export function playHapticFeedback(): void {
  void (Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Context_Click) : selectionAsync());
}
