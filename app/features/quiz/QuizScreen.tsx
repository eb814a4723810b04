import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import { DoubleTapGuard } from '../../../components/ui/DoubleTapGuard';
import type { Interval } from '../../../domain/intervals';
import { calculateTotal } from '../../../domain/statistics';
import { playAnswerHaptic } from '../../../services/haptics';
import type { RouteProps } from '../../navigation/routes';
import { ExplanationPanel } from '../explanation/ExplanationPanel';
import type { PictureMode } from '../explanation/pictureLayout';
import { AnswerGrid } from './components/AnswerGrid';
import { NextButton } from './components/NextButton';
import { PlayCard } from './components/PlayCard';
import { QuizHeader } from './components/QuizHeader';
import { QuizLayout } from './components/QuizLayout';
import { SoundError } from './components/SoundError';
import { useQuizExit } from './useQuizExit';
import { useQuizSession } from './useQuizSession';

export function QuizScreen({ navigation, route }: RouteProps<'Quiz'>): ReactElement {
  const { t } = useTranslation();
  const quiz = useQuizSession(route.params);
  const exit = useQuizExit(navigation, quiz);
  const [pictureMode, setPictureMode] = useState<PictureMode>('both');
  const { plan, question, questionIndex, answer, completion, submitAnswer } = quiz;

  const handleAnswer = useCallback(
    (interval: Interval) => {
      if (submitAnswer(interval)) playAnswerHaptic();
    },
    [submitAnswer],
  );

  return (
    <>
      {quiz.soundStatus === 'unavailable' ? (
        <SoundError onRetry={quiz.startQuestion} onHome={exit.goHome} />
      ) : (
        <DoubleTapGuard>
          <QuizLayout
            panelKey={`${questionIndex}:${answer}`}
            header={
              <QuizHeader
                plan={plan}
                questionNumber={questionIndex + 1}
                tally={calculateTotal(quiz.sessionStatistics)}
                onExit={exit.requestExit}
              />
            }
            renderPanel={(size) =>
              answer === null ? (
                <PlayCard question={question} height={size.height} onPlay={quiz.playQuestion} />
              ) : (
                <ExplanationPanel
                  {...size}
                  question={question}
                  answer={answer}
                  pictureMode={pictureMode}
                  onPictureModeChange={setPictureMode}
                />
              )
            }
            renderAnswers={(width, space) => (
              <AnswerGrid
                intervals={quiz.intervals}
                correctInterval={question.interval}
                answer={answer}
                width={width}
                space={space}
                onAnswer={handleAnswer}
              />
            )}
            nextButton={
              <NextButton
                question={question}
                // The result is not announced behind the dialog or over the next screen.
                answer={exit.isLeaving ? null : answer}
                isLast={completion !== null}
                onPress={completion ? exit.showResult : quiz.goToNextQuestion}
              />
            }
          />
        </DoubleTapGuard>
      )}
      {exit.isConfirming && (
        <ConfirmDialog
          title={t('quiz.leaveTitle')}
          message={t('quiz.leaveMessage')}
          confirmLabel={t('quiz.leaveConfirm')}
          cancelLabel={t('quiz.leaveCancel')}
          onConfirm={exit.goHome}
          onCancel={exit.cancelExit}
        />
      )}
    </>
  );
}
