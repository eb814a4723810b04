import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text, type TextProps } from './Text';

interface IconLabelProps extends Pick<TextProps, 'children' | 'variant' | 'weight' | 'color'> {
  icon: IconName | undefined;
  iconSize?: number;
  isCentered?: boolean;
}

/** A label with an optional leading icon, filling the width of its parent column. */
export function IconLabel({
  icon,
  iconSize = 18,
  isCentered,
  ...textProps
}: IconLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && (
        // The icon and the label take equal shares of the free width, which centres the pair.
        <View style={isCentered && styles.centeredIcon}>
          <Icon isInline name={icon} size={iconSize} color={textProps.color ?? 'text'} />
        </View>
      )}
      <Text grow align={isCentered && !icon ? 'center' : undefined} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  centeredIcon: { flexGrow: 1, alignItems: 'flex-end' },
});
