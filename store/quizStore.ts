import { createStore, type StoreApi } from 'zustand/vanilla';
import { createAttempt } from '../domain/attempts';
import type { Interval } from '../domain/intervals';
import { createReplacementQuestion, type Question } from '../domain/questions';
import { createQuestionSource, type QuizPlan } from '../domain/quizPlan';
import { QUESTIONS_PER_LEVEL } from '../domain/scoring';
import { applyAttempt, calculateTotal, type Statistics } from '../domain/statistics';
import type { Services } from '../services/services';
import type { Stores } from './stores';

/** Lets the screen reader finish naming the Play button before the notes start. */
const SCREEN_READER_DELAY_MS = 1500;
/** Creating a player blocks JavaScript on Android, so it waits until the explanation is drawn. */
const PRELOAD_DELAY_MS = 100;
const MAX_CONSECUTIVE_FAILURES = 3;

export interface QuizState {
  /** Fixed for the session, even if a second tap on another level changes the route's parameters. */
  plan: QuizPlan;
  intervals: readonly Interval[];
  question: Question;
  questionIndex: number;
  /** Answers are accepted only when `ready`, so a question that fails to load is never recorded. */
  soundStatus: 'loading' | 'ready' | 'unavailable';
  answer: Interval | null;
  sessionStatistics: Statistics;
  /** Set once a level's last answer is given and its result is saved. */
  completion: { isNewBest: boolean } | null;

  /** Loads and plays the current question: on entry, and as the retry after `unavailable`. */
  startQuestion(): void;
  playQuestion(): void;
  /** Returns false if the answer was ignored. */
  submitAnswer(answer: Interval): boolean;
  goToNextQuestion(): void;
  /** Stops the sound, and cancels any that has yet to start. */
  stopSound(): void;
}

interface QuizDependencies {
  services: Pick<Services, 'accessibility' | 'samplePlayer' | 'random' | 'getCurrentDate'>;
  stores: Stores;
  onSoundError: () => void;
}

/** Creates the state of one level or practice session. */
export function createQuizStore(
  plan: QuizPlan,
  { services, stores, onSoundError }: QuizDependencies,
): StoreApi<QuizState> {
  const { accessibility, samplePlayer, random, getCurrentDate } = services;
  const { settingsStore, statisticsStore, progressStore } = stores;
  const source = createQuestionSource(plan, settingsStore.getState().settings, random);
  const drawQuestion = (questionIndex: number): Question =>
    source.drawQuestion(questionIndex, statisticsStore.getState().statistics);

  let nextQuestion: Question | null = null;
  let consecutiveFailureCount = 0;
  /** Whether the current question, and any replacement for it, plays without a tap. */
  let isPlayRequested = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return createStore<QuizState>((set, get) => {
    function presentQuestion(question: Question, questionIndex: number): void {
      clearTimeout(timer);
      set({ question, questionIndex, answer: null, soundStatus: 'loading' });
      void samplePlayer.loadInterval(question).then((outcome) => {
        if (get().question !== question) return;
        if (outcome === 'failed') handleFailure();
        else set({ soundStatus: 'ready' });
      });
      if (!isPlayRequested) return;
      if (accessibility.getSettings().isScreenReaderEnabled) {
        timer = setTimeout(playQuestion, SCREEN_READER_DELAY_MS);
      } else {
        playQuestion();
      }
    }

    function playQuestion(): void {
      const { question } = get();
      clearTimeout(timer);
      isPlayRequested = true;
      void samplePlayer.playInterval(question).then((outcome) => {
        if (outcome === 'failed' && get().question === question) handleFailure();
      });
    }

    function handleFailure(): void {
      const { question, questionIndex, answer } = get();
      if (answer !== null) return onSoundError();
      const replacement = createReplacementQuestion(question, source.octaves, random);
      consecutiveFailureCount += 1;
      if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES) {
        clearTimeout(timer);
        return set({ question: replacement, soundStatus: 'unavailable' });
      }
      onSoundError();
      presentQuestion(replacement, questionIndex);
    }

    function completeLevel(levelNumber: number, score: number): QuizState['completion'] {
      const { progress, recordLevelResult } = progressStore.getState();
      const previousBest = progress[levelNumber]?.bestScore;
      recordLevelResult({ levelNumber, score, playedAt: getCurrentDate().toISOString() });
      return { isNewBest: previousBest !== undefined && score > previousBest };
    }

    function prepareNextQuestion(): void {
      const question = drawQuestion(get().questionIndex + 1);
      nextQuestion = question;
      timer = setTimeout(() => void samplePlayer.loadInterval(question), PRELOAD_DELAY_MS);
    }

    function submitAnswer(answer: Interval): boolean {
      const { question, questionIndex, soundStatus } = get();
      if (soundStatus !== 'ready' || get().answer !== null) return false;
      clearTimeout(timer);
      consecutiveFailureCount = 0;

      const levelNumber = plan.mode === 'level' ? plan.levelNumber : null;
      const attempt = createAttempt(
        { question, answer, levelNumber, answeredAt: getCurrentDate() },
        random,
      );
      statisticsStore.getState().recordAttempt(attempt);
      const sessionStatistics = applyAttempt(get().sessionStatistics, attempt);

      const isLastAnswer = levelNumber !== null && questionIndex === QUESTIONS_PER_LEVEL - 1;
      const completion = isLastAnswer
        ? completeLevel(levelNumber, calculateTotal(sessionStatistics).correct)
        : null;
      if (!isLastAnswer) prepareNextQuestion();
      set({ answer, sessionStatistics, completion });
      return true;
    }

    return {
      plan,
      intervals: source.intervals,
      question: drawQuestion(0),
      questionIndex: 0,
      soundStatus: 'loading',
      answer: null,
      sessionStatistics: {},
      completion: null,

      playQuestion,
      submitAnswer,
      startQuestion() {
        consecutiveFailureCount = 0;
        isPlayRequested = true;
        presentQuestion(get().question, get().questionIndex);
      },
      goToNextQuestion() {
        if (nextQuestion === null) return;
        const question = nextQuestion;
        nextQuestion = null;
        samplePlayer.stopPlayback();
        isPlayRequested = settingsStore.getState().settings.autoPlay;
        presentQuestion(question, get().questionIndex + 1);
      },
      stopSound() {
        clearTimeout(timer);
        isPlayRequested = false;
        samplePlayer.stopPlayback();
      },
    };
  });
}
