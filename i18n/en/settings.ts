export const settings = {
  title: 'Settings',
  sound: 'Sound',
  instrument: 'Instrument',
  octaves: 'Octaves',
  octavesHint: 'Where the lower note lies in levels',
  autoPlay: 'Auto-play next question',
  display: 'Display',
  noteNaming: 'Note names',
  noteNamingOption: { letters: 'C D E', solfege: 'Do Re Mi' },
  language: 'Language',
  languageOption: { system: 'System', en: 'English', ru: 'Русский' },
  theme: 'Appearance',
  themeOption: { system: 'System', light: 'Light', dark: 'Dark' },
};

export const about = {
  title: 'About',
  version: 'Version {{version}}',
  privacyTitle: 'Privacy',
  privacy:
    'Earspan collects no data. It has no account, ads or analytics. Your answers, stars and settings stay on this device and in its own backup. Only tips use the network, through the app store.',
  recordingsTitle: 'Recordings',
  pianoCredit:
    'Piano: Steinway Model D, Splendid Grand by AKAI (public domain), edited by S. Christian Collins.',
  guitarCredit:
    'Guitar: University of Iowa Musical Instrument Samples, edited by Nicholaus P. Brosowsky for tonejs-instruments. CC BY 3.0 (creativecommons.org/licenses/by/3.0). Shortened, retuned and adjusted in volume.',
  fontsTitle: 'Fonts',
  onestCredit:
    'Onest © The Onest Project Authors. SIL Open Font License 1.1 (openfontlicense.org).',
  bravuraCredit:
    'Music symbols from Bravura © Steinberg Media Technologies GmbH. SIL Open Font License 1.1.',
  iconsCredit: 'Material Icons © Google. Apache License 2.0.',
};

export const tips = {
  title: 'Support the developer',
  introduction: 'Earspan is free and has no ads. A tip unlocks nothing: it is simply a thank-you.',
  loading: 'Contacting the store…',
  tier: { tip_small: 'Small tip', tip_medium: 'Medium tip', tip_large: 'Large tip' },
  purchasing: 'Waiting for the store…',
  failed: 'The tip did not go through. You can try again.',
  success: { title: 'Thank you!', message: 'Your tip helps keep Earspan free for everyone.' },
  pending: {
    title: 'Your tip is pending',
    message: 'The store will complete it once the payment is approved. Thank you!',
  },
  unavailable: {
    title: 'Tips unavailable right now',
    message: 'The store can’t be reached. Everything else works without it.',
  },
  done: 'Done',
};
