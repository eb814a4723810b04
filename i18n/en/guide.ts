export const guide = {
  title: 'Interval guide',
  introduction:
    'Hear each interval, and tie it to a tune you know. Nothing here counts in Statistics.',
  listen: '{{motion}}: {{interval}}',
  cueLabel: { asc: 'Going up', desc: 'Going down', both: 'Either way' },
  cue: {
    P1: { asc: 'Jingle Bells, the chorus', desc: 'Jingle Bells, the chorus' },
    m2: { asc: 'Ode to Joy, notes 2–3', desc: 'Für Elise' },
    M2: { asc: 'Frère Jacques', desc: 'Mary Had a Little Lamb' },
    m3: { asc: 'Greensleeves', desc: 'The Star-Spangled Banner' },
    M3: { asc: 'When the Saints Go Marching In', desc: 'Beethoven’s Fifth, notes 3–4' },
    P4: { asc: 'Amazing Grace', desc: 'O Come, All Ye Faithful, notes 2–3' },
    TT: { asc: 'A perfect 5th less a semitone', desc: 'A perfect 5th less a semitone' },
    P5: { asc: 'Twinkle, Twinkle, Little Star, notes 2–3', desc: 'Minuet in G' },
    m6: {
      asc: 'The Entertainer, main strain, notes 3–4',
      desc: 'Tchaikovsky’s Romeo and Juliet, the love theme',
    },
    M6: { asc: 'My Bonnie', desc: 'A perfect 5th down, then a whole tone more' },
    m7: { asc: 'An octave less a whole tone', desc: 'An octave less a whole tone' },
    M7: { asc: 'An octave less a semitone', desc: 'An octave less a semitone' },
    P8: { asc: 'Happy Birthday, third line, notes 2–3', desc: 'Hot Cross Buns, the British tune' },
  },
};
