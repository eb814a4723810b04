import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { QuizState } from '../../../store/quizStore';
import type { RouteProps } from '../../navigation/routes';

interface QuizExit {
  isConfirming: boolean;
  /** True while the dialog is open or the screen is closing. */
  isLeaving: boolean;
  /** Does what the system's back action does. */
  requestExit(): void;
  cancelExit(): void;
  goHome(): void;
  /** Opens the level's result or the practice summary. */
  showResult(): void;
}

/** Treats the close button, Android's back button and iOS's swipe alike. */
export function useQuizExit(
  navigation: RouteProps<'Quiz'>['navigation'],
  quiz: QuizState,
): QuizExit {
  const { plan, sessionStatistics, completion } = quiz;
  const [isConfirming, setIsConfirming] = useState(false);
  const [destination, setDestination] = useState<'home' | 'result' | null>(null);
  const hasAnswers = quiz.questionIndex > 0 || quiz.answer !== null;
  const hasResult = plan.mode === 'practice' || completion !== null;

  usePreventRemove(destination === null && (hasResult || hasAnswers), () => {
    // Unmounting stops the sound. An earlier stop would announce the answer over the next screen.
    if (hasResult) return setDestination('result');
    quiz.stopSound();
    setIsConfirming(true);
  });

  // Navigation waits for this effect, by which time the removal is no longer prevented.
  useEffect(() => {
    if (destination === null) return;
    if (destination === 'home') {
      navigation.popTo('Tabs', { screen: 'Home' });
    } else if (plan.mode === 'practice') {
      navigation.replace('PracticeSummary', { config: plan.config, sessionStatistics });
    } else if (completion) {
      navigation.replace('LevelResult', {
        levelNumber: plan.levelNumber,
        sessionStatistics,
        ...completion,
      });
    }
  }, [destination, plan, navigation, sessionStatistics, completion]);

  return {
    isConfirming: isConfirming && destination === null,
    isLeaving: isConfirming || destination !== null,
    requestExit: navigation.goBack,
    cancelExit: () => setIsConfirming(false),
    goHome: () => setDestination('home'),
    showResult: () => setDestination('result'),
  };
}
