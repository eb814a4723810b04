import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/ui/Button';
import { findSuggestedLevel, type Progress } from '../../../../domain/progress';

interface ContinueButtonProps {
  progress: Progress;
}

/** Opens the suggested level. Renders nothing once every star is earned. */
export function ContinueButton({ progress }: ContinueButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const levelNumber = findSuggestedLevel(progress)?.number;
  if (levelNumber === undefined) return null;
  const hasPlayed = Object.keys(progress).length > 0;
  return (
    <Button
      icon="play-arrow"
      label={t(hasPlayed ? 'home.continue' : 'home.start', { number: levelNumber })}
      onPress={() => navigation.navigate('Quiz', { mode: 'level', levelNumber })}
    />
  );
}
