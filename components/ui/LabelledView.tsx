import type { ReactElement, Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { useAccessibility } from '../../hooks/useAccessibility';

interface LabelledViewProps extends ViewProps {
  label: string;
  ref?: Ref<View>;
}

/** Content that a screen reader reads as one element, by `label`. */
export function LabelledView({ label, ...props }: LabelledViewProps): ReactElement {
  const { accessibilityLanguage } = useAccessibility();
  return (
    <View
      accessible
      role="group"
      aria-label={label}
      accessibilityLanguage={accessibilityLanguage}
      {...props}
    />
  );
}
