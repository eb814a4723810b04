import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toggleItem } from '../../domain/collections';
import { SELECTABLE_OCTAVES, type InstrumentChoice } from '../../domain/instruments';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';

interface OctaveChipsProps {
  instrument: InstrumentChoice;
  /** Empty means any octave. */
  octaves: readonly number[];
  onChange: (octaves: number[]) => void;
}

export function OctaveChips({ instrument, octaves, onChange }: OctaveChipsProps): ReactElement {
  const { t } = useTranslation();
  const selectableOctaves = SELECTABLE_OCTAVES[instrument];
  return (
    <Row wrap gap={6}>
      <Chip
        label={t('octave.any')}
        spokenLabel={t('octave.anySpoken')}
        isChecked={octaves.length === 0}
        onPress={() => onChange([])}
      />
      {selectableOctaves.map((octave) => {
        const name = t(`octave.name.octave${octave}`);
        return (
          <Chip
            key={octave}
            label={name}
            spokenLabel={t('octave.spokenName', { name })}
            isChecked={octaves.includes(octave)}
            onPress={() => onChange(toggleItem(selectableOctaves, octaves, octave))}
          />
        );
      })}
    </Row>
  );
}
