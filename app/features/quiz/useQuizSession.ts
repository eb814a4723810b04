import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { QuizPlan } from '../../../domain/quizPlan';
import { useServices } from '../../../hooks/useServices';
import { useSoundErrorToast } from '../../../hooks/useSoundErrorToast';
import { useStores } from '../../../hooks/useStores';
import { subscribeToDeactivation } from '../../../services/appState';
import { createQuizStore, type QuizState } from '../../../store/quizStore';

/** Runs one session of `plan` for as long as the calling screen is mounted. */
export function useQuizSession(plan: QuizPlan): QuizState {
  const services = useServices();
  const stores = useStores();
  const onSoundError = useSoundErrorToast();
  const [quizStore] = useState(() => createQuizStore(plan, { services, stores, onSoundError }));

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
