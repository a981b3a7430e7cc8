import { useEffect, type ComponentProps } from 'react';
import { AccessibilityInfo } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';

/** Says why the book does not open. It can appear at any time, so its title is announced to screen readers. */
export function GateError(props: ComponentProps<typeof EmptyState>) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(props.title), [props.title]);
  return <EmptyState {...props} />;
}
