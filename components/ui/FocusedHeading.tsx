import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useInitialFocus } from '../../hooks/useInitialFocus';
import { LabelledView } from './LabelledView';
import { Text, type TextProps } from './Text';

interface FocusedHeadingProps extends Pick<TextProps, 'variant' | 'color' | 'align'> {
  children: string;
  /** The accessible name, when it says more than the visible text. */
  label?: string;
}

/** The heading of a screen or dialog, where the screen reader starts. */
export function FocusedHeading({ label, ...textProps }: FocusedHeadingProps): ReactElement {
  const ref = useInitialFocus();
  return (
    <LabelledView
      ref={ref}
      role="heading"
      label={label ?? textProps.children}
      style={styles.heading}
    >
      <Text {...textProps} />
    </LabelledView>
  );
}

const styles = StyleSheet.create({
  heading: { alignSelf: 'stretch' },
});
