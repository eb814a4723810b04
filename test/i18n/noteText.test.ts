import { createRange } from '../../domain/collections';
import { spellNote } from '../../domain/spelling';
import { createI18n } from '../../i18n/createI18n';
import { createNoteText } from '../../i18n/musicText';

function createText(language, naming) {
  return createNoteText(createI18n(language).t, naming);
}

describe('spoken note names', () => {
  it.each([
    ['en', 'letters', 63, 'E flat 4'],
    ['en', 'letters', 42, 'F sharp 2'],
    ['en', 'letters', 96, 'C 7'],
    ['en', 'solfege', 58, 'Si flat 3'],
    ['ru', 'solfege', 58, 'си-бемоль малой октавы'],
    ['ru', 'solfege', 60, 'до первой октавы'],
    ['ru', 'solfege', 42, 'фа-диез большой октавы'],
    ['ru', 'solfege', 76, 'ми второй октавы'],
    ['ru', 'solfege', 91, 'соль третьей октавы'],
    ['ru', 'solfege', 96, 'до четвёртой октавы'],
    ['ru', 'letters', 59, 'си малой октавы'],
  ])('in %s with %s, speaks MIDI %i as "%s"', (language, naming, midi, expected) => {
    expect(createText(language, naming).describeNote(spellNote(midi))).toBe(expected);
  });

  it.each([
    ['en', 'letters'],
    ['en', 'solfege'],
    ['ru', 'letters'],
    ['ru', 'solfege'],
  ])('in %s with %s, gives each of the 61 keys its own name', (language, naming) => {
    const names = createRange(36, 96).map(spellNote).map(createText(language, naming).describeNote);
    expect(new Set(names).size).toBe(61);
  });
});

describe('written note names', () => {
  it.each([
    ['en', 'letters', 'C D E F G A B'],
    ['en', 'solfege', 'Do Re Mi Fa Sol La Si'],
    ['ru', 'letters', 'C D E F G A B'],
    ['ru', 'solfege', 'до ре ми фа соль ля си'],
  ])('in %s with %s, names the white keys %s', (language, naming, expected) => {
    const { getNameParts } = createText(language, naming);
    const names = [60, 62, 64, 65, 67, 69, 71].map((midi) => getNameParts(spellNote(midi)).name);
    expect(names.join(' ')).toBe(expected);
  });

  it.each([
    ['en', 'solfege', ['2', '3', '4', '5', '6', '7']],
    ['ru', 'letters', ['2', '3', '4', '5', '6', '7']],
    ['ru', 'solfege', ['бол.', 'мал.', '1 окт.', '2 окт.', '3 окт.', '4 окт.']],
  ])('in %s with %s, names the octaves from C2 to C7', (language, naming, expected) => {
    const { getNameParts } = createText(language, naming);
    const octaves = [36, 48, 60, 72, 84, 96].map((midi) => getNameParts(spellNote(midi)).octave);
    expect(octaves).toEqual(expected);
  });

  it('keeps the accidental separate from the name', () => {
    expect(createText('ru', 'solfege').getNameParts(spellNote(63))).toEqual({
      name: 'ми',
      accidental: 'flat',
      octave: '1 окт.',
    });
  });
});

describe('fret descriptions', () => {
  it.each([
    ['en', 2, 5, 'string 2, fret 5, E 4'],
    ['en', 1, 0, 'string 1, open, E 4'],
    ['ru', 2, 5, 'струна 2, лад 5, ми первой октавы'],
    ['ru', 1, 0, 'струна 1, открытая, ми первой октавы'],
  ])('in %s, speaks string %i at fret %i as "%s"', (language, stringNumber, fret, expected) => {
    const { describeFret } = createText(language, 'letters');
    expect(describeFret({ stringNumber, fret }, spellNote(64))).toBe(expected);
  });
});

describe('question descriptions', () => {
  it.each([
    ['en', 'asc', 'C 4, then E flat 4'],
    ['en', 'desc', 'E flat 4, then C 4'],
    ['en', 'harm', 'C 4 and E flat 4 together'],
    ['ru', 'desc', 'ми-бемоль первой октавы, затем до первой октавы'],
    ['ru', 'harm', 'до первой октавы и ми-бемоль первой октавы одновременно'],
  ])(
    'in %s, speaks the notes of direction %s in playing order',
    (language, direction, expected) => {
      const question = { instrument: 'piano', interval: 'm3', direction, lowMidi: 60 };
      expect(createText(language, 'letters').describeNotes(question)).toBe(expected);
    },
  );

  it('speaks guitar notes at sounding pitch', () => {
    const question = { instrument: 'guitar', interval: 'P8', direction: 'asc', lowMidi: 40 };
    expect(createText('en', 'letters').describeNotes(question)).toBe('E 2, then E 3');
  });
});

it('names the octave chips as Russian teaching does', () => {
  const { t } = createI18n('ru');
  const names = createRange(2, 7).map((octave) => t(`octave.name.octave${octave}`));
  expect(names).toEqual(['Большая', 'Малая', 'Первая', 'Вторая', 'Третья', 'Четвёртая']);
});
