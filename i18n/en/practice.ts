export const practice = {
  title: 'Practice',
  intervals: 'Intervals',
  selectedCount: '{{value}} selected',
  selectAll: 'Select all',
  clearAll: 'Clear all',
  direction: 'Direction',
  instrument: 'Instrument',
  octaves: 'Octaves',
  start: 'Start',
  tooFewIntervals: 'Choose at least two intervals',
  noDirection: 'Choose at least one direction',
};

export const summary = {
  title: 'Practice summary',
  answered: 'Answered',
  correct: 'Correct',
  mostMissed: 'Most missed',
  missCount: '{{missCount}} of {{attempts}} missed',
  emptyTitle: 'No answers this time',
  emptyMessage: 'Pick your intervals and start again whenever you are ready.',
  backToSetup: 'Back to setup',
};

export const confusions = {
  title: 'What you mixed up',
  answeredAs: 'answered as {{answer}}',
  timesCount_one: 'once',
  timesCount_other: '{{count}} times',
  practise: 'Practise these',
};

export const statistics = {
  title: 'Statistics',
  accuracy: 'Accuracy',
  answers: 'Answers',
  hardest: 'Hardest',
  none: 'none',
  chartTitle: 'Accuracy by interval',
  allDirections: 'All',
  chartEmpty: 'No answers in this direction yet',
  gridTitle: 'Interval and direction',
  legend: 'Each cell shows your accuracy and the number of answers.',
  noAnswers: 'no answers',
  emptyTitle: 'See what you hear best',
  emptyMessage: 'No answers yet — start a level or practice.',
  setUpPractice: 'Set up a practice',
  reset: 'Reset statistics',
  resetTitle: 'Reset statistics?',
  resetMessage: 'This deletes all your answers and cannot be undone. Your stars and settings stay.',
  resetConfirm: 'Reset',
  resetCancel: 'Cancel',
  resetDone: 'Statistics reset. Your stars are kept.',
};
