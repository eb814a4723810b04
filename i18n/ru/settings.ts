export const settings = {
  title: 'Настройки',
  sound: 'Звук',
  instrument: 'Инструмент',
  octaves: 'Октавы',
  octavesHint: 'Октава нижнего звука в уровнях',
  autoPlay: 'Сразу играть интервал',
  display: 'Экран',
  noteNaming: 'Названия нот',
  noteNamingOption: { letters: 'C D E', solfege: 'До ре ми' },
  language: 'Язык',
  languageOption: { system: 'Системный', en: 'English', ru: 'Русский' },
  theme: 'Тема',
  themeOption: { system: 'Системная', light: 'Светлая', dark: 'Тёмная' },
};

export const about = {
  title: 'О приложении',
  version: 'Версия {{version}}',
  privacyTitle: 'Ваши данные',
  privacy:
    'Earspan не собирает данные. В нём нет учётной записи, рекламы и аналитики. Ответы, звёзды и настройки хранятся только на этом устройстве и в его резервной копии. Сеть нужна лишь для чаевых — через магазин приложений.',
  recordingsTitle: 'Записи',
  pianoCredit:
    'Фортепиано: Steinway Model D, Splendid Grand от AKAI (общественное достояние), обработка — S. Christian Collins.',
  guitarCredit:
    'Гитара: University of Iowa Musical Instrument Samples, обработка — Nicholaus P. Brosowsky для tonejs-instruments. CC BY 3.0 (creativecommons.org/licenses/by/3.0). Записи укорочены, подстроены и выровнены по громкости.',
  fontsTitle: 'Шрифты',
  onestCredit:
    'Onest © The Onest Project Authors. Лицензия SIL Open Font License 1.1 (openfontlicense.org).',
  bravuraCredit:
    'Нотные знаки из шрифта Bravura © Steinberg Media Technologies GmbH. Лицензия SIL Open Font License 1.1.',
  iconsCredit: 'Material Icons © Google. Лицензия Apache 2.0.',
};

export const tips = {
  title: 'Поддержать разработчика',
  introduction:
    'Earspan бесплатный и без рекламы. Чаевые ничего не открывают: это просто «спасибо».',
  loading: 'Связываемся с магазином…',
  tier: { tip_small: 'Небольшие чаевые', tip_medium: 'Средние чаевые', tip_large: 'Щедрые чаевые' },
  purchasing: 'Ждём ответа магазина…',
  failed: 'Оплата не прошла. Можно попробовать ещё раз.',
  success: { title: 'Спасибо!', message: 'Благодаря вам Earspan остаётся бесплатным для всех.' },
  pending: {
    title: 'Платёж ждёт подтверждения',
    message: 'Магазин завершит его, как только оплату подтвердят. Спасибо!',
  },
  unavailable: {
    title: 'Чаевые сейчас недоступны',
    message: 'Не удалось связаться с магазином. Всё остальное работает и без него.',
  },
  done: 'Готово',
};
