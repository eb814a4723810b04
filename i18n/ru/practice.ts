export const practice = {
  title: 'Практика',
  intervals: 'Интервалы',
  selectedCount: 'Выбрано: {{value}}',
  selectAll: 'Выбрать все',
  clearAll: 'Снять все',
  direction: 'Направление',
  instrument: 'Инструмент',
  octaves: 'Октавы',
  start: 'Начать',
  tooFewIntervals: 'Выберите хотя бы два интервала',
  noDirection: 'Выберите хотя бы одно направление',
};

export const summary = {
  title: 'Итоги практики',
  answered: 'Ответов',
  correct: 'Верных',
  mostMissed: 'Больше всего ошибок',
  missCount: 'ошибок: {{missCount}} из {{attempts}}',
  emptyTitle: 'В этот раз без ответов',
  emptyMessage: 'Выберите интервалы и начните снова, когда будете готовы.',
  backToSetup: 'К выбору интервалов',
};

export const confusions = {
  title: 'Что вы перепутали',
  answeredAs: 'ваш ответ: {{answer, lowercase}}',
  timesCount_one: '{{count}} раз',
  timesCount_few: '{{count}} раза',
  timesCount_many: '{{count}} раз',
  timesCount_other: '{{count}} раза',
  practise: 'Отработать их',
};

export const statistics = {
  title: 'Статистика',
  accuracy: 'Точность',
  answers: 'Ответов',
  hardest: 'Труднее всего',
  none: 'нет',
  chartTitle: 'Точность по интервалам',
  allDirections: 'Все',
  chartEmpty: 'В этом направлении ответов пока нет',
  gridTitle: 'Интервал и направление',
  legend: 'В каждой ячейке — точность и число ответов.',
  noAnswers: 'нет ответов',
  emptyTitle: 'Узнайте свои сильные стороны',
  emptyMessage: 'Ответов пока нет — начните уровень или практику.',
  setUpPractice: 'Настроить практику',
  reset: 'Сбросить статистику',
  resetTitle: 'Сбросить статистику?',
  resetMessage: 'Все ответы будут удалены безвозвратно. Звёзды и настройки сохранятся.',
  resetConfirm: 'Сбросить',
  resetCancel: 'Отмена',
  resetDone: 'Статистика сброшена. Звёзды сохранены.',
};
