import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { Button } from '../../../../components/ui/Button';
import type { Interval } from '../../../../domain/intervals';
import type { Question } from '../../../../domain/questions';
import { useAccessibility } from '../../../../hooks/useAccessibility';
import { useNoteText } from '../../../../hooks/useNoteText';
import { usePlaybackFlag } from '../../../../hooks/usePlayback';
import { useServices } from '../../../../hooks/useServices';
import { formatDirectedInterval } from '../../../../i18n/musicText';

interface NextButtonProps {
  question: Question;
  answer: Interval | null;
  isLast: boolean;
  onPress: () => void;
}

/** Outside the component, which remounts when a rotation changes the layout. */
const announcedQuestions = new WeakSet<Question>();

/** With a screen reader it also takes the focus and announces the result, once the notes have ended. */
export function NextButton({ question, answer, isLast, onPress }: NextButtonProps): ReactElement {
  const { t } = useTranslation();
  const { describeNotes } = useNoteText();
  const { accessibility } = useServices();
  const { isScreenReaderEnabled } = useAccessibility();
  const canSpeak = usePlaybackFlag(({ isActive }) => isScreenReaderEnabled && !isActive);
  const buttonRef = useRef<View>(null);

  useEffect(() => {
    if (answer === null || !canSpeak || announcedQuestions.has(question)) return;
    announcedQuestions.add(question);
    // Focus comes first, because its speech would interrupt the queued announcement.
    if (buttonRef.current) accessibility.moveFocus(buttonRef.current);
    accessibility.announceMessage(
      t(answer === question.interval ? 'quiz.announceCorrect' : 'quiz.announceIncorrect', {
        interval: formatDirectedInterval(t, question.interval, question.direction),
        notes: describeNotes(question),
        answer: t(`interval.name.${answer}`),
      }),
    );
  }, [accessibility, answer, canSpeak, describeNotes, question, t]);

  return (
    <Button
      ref={buttonRef}
      label={t(isLast ? 'quiz.seeResult' : 'quiz.next')}
      disabled={answer === null}
      onPress={onPress}
    />
  );
}
