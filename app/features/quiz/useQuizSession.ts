import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { QuizPlan } from '../../../domain/quizPlan';
import { useServices } from '../../../hooks/useServices';
import { useStores } from '../../../hooks/useStores';
import { useToast } from '../../../hooks/useToast';
import { subscribeToDeactivation } from '../../../services/appState';
import { createQuizStore, type QuizState } from '../../../store/quizStore';

/** Runs one session of `plan` for as long as the calling screen is mounted. */
export function useQuizSession(plan: QuizPlan): QuizState {
  const { t } = useTranslation();
  const services = useServices();
  const stores = useStores();
  const showToast = useToast();
  const [quizStore] = useState(() =>
    createQuizStore(plan, {
      services,
      stores,
      onSoundError: () => showToast({ kind: 'error', message: t('common.soundError') }),
    }),
  );

  useEffect(() => {
    const { startQuestion, stopSound } = quizStore.getState();
    startQuestion();
    const unsubscribe = subscribeToDeactivation(stopSound);
    return () => {
      unsubscribe();
      stopSound();
      services.samplePlayer.releasePlayers();
    };
  }, [quizStore, services]);

  return useStore(quizStore);
}
