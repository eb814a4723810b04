import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createCardSurface } from '../../../../components/ui/Card';
import { Icon, type IconName } from '../../../../components/ui/Icon';
import { IconBadge } from '../../../../components/ui/IconBadge';
import { Row } from '../../../../components/ui/Row';
import { Text } from '../../../../components/ui/Text';
import { Touchable } from '../../../../components/ui/Touchable';
import { useLayout } from '../../../../hooks/useLayout';
import { RADIUS, SPACING } from '../../../../theme/tokens';
import { createThemedStyles } from '../../../../theme/useTheme';

interface TitleProps {
  icon: IconName;
  title: string;
  hint?: string;
}

interface ChoiceRowProps extends TitleProps {
  children: ReactNode;
}

interface SwitchRowProps extends TitleProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

interface LinkRowProps extends TitleProps {
  onPress: () => void;
}

/** With large text the icon and the accessory move above the title, which takes the whole width. */
function Title({
  icon,
  title,
  hint,
  accessory,
}: TitleProps & { accessory?: ReactNode }): ReactElement {
  const styles = useStyles();
  const { isStacked } = useLayout();
  const text = (
    <View style={!isStacked && styles.text}>
      <Text weight="medium">{title}</Text>
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
  return (
    <>
      <Row gap={SPACING.md} style={styles.titleRow}>
        <IconBadge icon={icon} />
        {!isStacked && text}
        {accessory}
      </Row>
      {isStacked && text}
    </>
  );
}

export function ChoiceRow({ children, ...titleProps }: ChoiceRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Title {...titleProps} />
      {children}
    </View>
  );
}

/** The whole row is the control, so that it is one large target and one screen-reader stop. */
export function SwitchRow({ value, onChange, ...titleProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <View style={styles.thumb}>{value && <Icon name="check" size={16} color="primary" />}</View>
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={titleProps.title}
      onPress={() => onChange(!value)}
      style={styles.card}
    >
      <Title {...titleProps} accessory={indicator} />
    </Touchable>
  );
}

export function LinkRow({ onPress, ...titleProps }: LinkRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={titleProps.title} onPress={onPress} style={styles.card}>
      <Title {...titleProps} accessory={<Icon name="chevron-right" color="textSecondary" />} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { ...createCardSurface(colors), gap: 10, padding: SPACING.md },
  titleRow: { justifyContent: 'space-between' },
  text: { flex: 1 },
  track: {
    width: 52,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
}));
