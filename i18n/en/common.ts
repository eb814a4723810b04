export const common = {
  appName: 'Earspan',
  back: 'Back',
  close: 'Close',
  retry: 'Retry',
  home: 'Home',
  soundError: 'Sound could not be played',
  starCount_one: '{{count}} star',
  starCount_other: '{{count}} stars',
  starTotal_one: '{{earned}} of {{count}} star',
  starTotal_other: '{{earned}} of {{count}} stars',
  answerCount_one: '{{count}} answer',
  answerCount_other: '{{count}} answers',
  countOfTotal: '{{value}} of {{total}}',
  labelledValue: '{{label}}: {{value}}',
  dateFormat: 'MMM d',
  dateFormatWithYear: 'MMM d, yyyy',
};

export const tabs = {
  Home: 'Home',
  Practice: 'Practice',
  Statistics: 'Statistics',
  position: '{{name}}, tab, {{number}} of {{total}}',
};

export const crash = {
  title: 'Something went wrong',
  message: 'Your stars and statistics are safe. Let’s start again from Home.',
  restart: 'Start again',
};
