export const common = {
  appName: 'Earspan',
  back: 'Назад',
  close: 'Закрыть',
  retry: 'Повторить',
  home: 'Главная',
  soundError: 'Не удалось воспроизвести звук',
  starCount_one: '{{count}} звезда',
  starCount_few: '{{count}} звезды',
  starCount_many: '{{count}} звёзд',
  starCount_other: '{{count}} звезды',
  starTotal_one: '{{earned}} из {{count}} звезды',
  starTotal_few: '{{earned}} из {{count}} звёзд',
  starTotal_many: '{{earned}} из {{count}} звёзд',
  starTotal_other: '{{earned}} из {{count}} звезды',
  answerCount_one: '{{count}} ответ',
  answerCount_few: '{{count}} ответа',
  answerCount_many: '{{count}} ответов',
  answerCount_other: '{{count}} ответа',
  countOfTotal: '{{value}} из {{total}}',
  labelledValue: '{{label}}: {{value}}',
  dateFormat: 'd MMM',
  dateFormatWithYear: 'd MMM yyyy',
};

export const tabs = {
  Home: 'Главная',
  Practice: 'Практика',
  Statistics: 'Статистика',
  position: '{{name}}, вкладка, {{number}} из {{total}}',
};

export const crash = {
  title: 'Что-то пошло не так',
  message: 'Ваши звёзды и статистика сохранены. Начнём заново с главного экрана.',
  restart: 'Начать заново',
};
