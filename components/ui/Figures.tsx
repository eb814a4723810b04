import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/tokens';
import { Columns } from './Columns';
import { LabelledView } from './LabelledView';
import { Text } from './Text';

interface Figure {
  label: string;
  /** Text, or a drawing with its `spokenValue`. */
  value: string | ReactElement;
  spokenValue?: string;
}

interface FiguresProps {
  figures: Figure[];
  isOnHero?: boolean;
}

/** A row of large values with their labels. */
export function Figures({ figures, isOnHero }: FiguresProps): ReactElement {
  const { t } = useTranslation();
  const { isStacked } = useLayout();
  return (
    <Columns columnCount={isStacked ? 1 : figures.length} gap={isStacked ? SPACING.md : 0}>
      {figures.map(({ label, value, spokenValue = value }) => (
        <LabelledView
          key={label}
          label={t('common.labelledValue', { label, value: spokenValue })}
          style={styles.figure}
        >
          {typeof value === 'string' ? (
            <Text variant="title" color={isOnHero ? 'onHero' : 'text'} align="center">
              {value}
            </Text>
          ) : (
            value
          )}
          <Text variant="label" color={isOnHero ? 'onHero' : 'textSecondary'} align="center">
            {label}
          </Text>
        </LabelledView>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  figure: { gap: 2 },
});
