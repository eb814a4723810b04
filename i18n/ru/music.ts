const LETTER_NAMES = { C: 'C', D: 'D', E: 'E', F: 'F', G: 'G', A: 'A', B: 'B' };
const SOLFEGE_NAMES = { C: 'до', D: 'ре', E: 'ми', F: 'фа', G: 'соль', A: 'ля', B: 'си' };

export const interval = {
  name: {
    P1: 'Чистая прима',
    m2: 'Малая секунда',
    M2: 'Большая секунда',
    m3: 'Малая терция',
    M3: 'Большая терция',
    P4: 'Чистая кварта',
    TT: 'Тритон',
    P5: 'Чистая квинта',
    m6: 'Малая секста',
    M6: 'Большая секста',
    m7: 'Малая септима',
    M7: 'Большая септима',
    P8: 'Чистая октава',
  },
  label: {
    P1: 'ч.1',
    m2: 'м.2',
    M2: 'б.2',
    m3: 'м.3',
    M3: 'б.3',
    P4: 'ч.4',
    TT: 'ув.4',
    P5: 'ч.5',
    m6: 'м.6',
    M6: 'б.6',
    m7: 'м.7',
    M7: 'б.7',
    P8: 'ч.8',
  },
  hear: {
    P1: 'Послушать чистую приму',
    m2: 'Послушать малую секунду',
    M2: 'Послушать большую секунду',
    m3: 'Послушать малую терцию',
    M3: 'Послушать большую терцию',
    P4: 'Послушать чистую кварту',
    TT: 'Послушать тритон',
    P5: 'Послушать чистую квинту',
    m6: 'Послушать малую сексту',
    M6: 'Послушать большую сексту',
    m7: 'Послушать малую септиму',
    M7: 'Послушать большую септиму',
    P8: 'Послушать чистую октаву',
  },
  // Every interval name is feminine except «тритон».
  directed: {
    asc: 'Восходящая {{name, lowercase}}',
    desc: 'Нисходящая {{name, lowercase}}',
    harm: 'Гармоническая {{name, lowercase}}',
  },
  directedTritone: {
    asc: 'Восходящий тритон',
    desc: 'Нисходящий тритон',
    harm: 'Гармонический тритон',
  },
  augmentedFourth: 'Увеличенная кварта',
  diminishedFifth: 'Уменьшённая квинта',
  semitoneCount_one: '{{count}} полутон',
  semitoneCount_few: '{{count}} полутона',
  semitoneCount_many: '{{count}} полутонов',
  semitoneCount_other: '{{count}} полутона',
};

export const direction = {
  name: { asc: 'Восходящие', desc: 'Нисходящие', harm: 'Гармонические', mixed: 'Все направления' },
  short: { asc: 'Вверх', desc: 'Вниз', harm: 'Вместе', mixed: 'Вперемешку' },
  motion: { asc: 'Вверх', desc: 'Вниз', harm: 'Вместе' },
};

export const instrument = { piano: 'Фортепиано', guitar: 'Гитара', both: 'Оба' };

export const octave = {
  any: 'Любая',
  anySpoken: 'Любая октава',
  name: {
    octave2: 'Большая',
    octave3: 'Малая',
    octave4: 'Первая',
    octave5: 'Вторая',
    octave6: 'Третья',
    octave7: 'Четвёртая',
  },
  spokenName: '{{name}} октава',
};

export const note = {
  name: { letters: LETTER_NAMES, solfege: SOLFEGE_NAMES },
  octave: {
    letters: { octave2: '2', octave3: '3', octave4: '4', octave5: '5', octave6: '6', octave7: '7' },
    solfege: {
      octave2: 'бол.',
      octave3: 'мал.',
      octave4: '1 окт.',
      octave5: '2 окт.',
      octave6: '3 окт.',
      octave7: '4 окт.',
    },
  },
  // A Russian voice has no unambiguous reading of the letter names, so it always speaks solfège.
  spokenName: { letters: SOLFEGE_NAMES, solfege: SOLFEGE_NAMES },
  spokenOctave: {
    octave2: 'большой октавы',
    octave3: 'малой октавы',
    octave4: 'первой октавы',
    octave5: 'второй октавы',
    octave6: 'третьей октавы',
    octave7: 'четвёртой октавы',
  },
  spoken: {
    natural: '{{name}} {{octave}}',
    flat: '{{name}}-бемоль {{octave}}',
    sharp: '{{name}}-диез {{octave}}',
  },
  melodicPair: '{{first}}, затем {{second}}',
  harmonicPair: '{{first}} и {{second}} одновременно',
  openString: 'струна {{stringNumber}}, открытая, {{note}}',
  frettedString: 'струна {{stringNumber}}, лад {{fret}}, {{note}}',
};

export const staff = {
  treble: 'Нотный стан, скрипичный ключ: {{notes}}',
  trebleOttava: 'Нотный стан, скрипичный ключ, со знаком переноса на октаву вверх: {{notes}}',
  bass: 'Нотный стан, басовый ключ: {{notes}}',
  guitar: 'Нотный стан, гитарный скрипичный ключ, запись на октаву выше звучания: {{notes}}',
};
