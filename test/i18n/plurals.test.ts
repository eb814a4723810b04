describe('without the built-in Intl.PluralRules, as on Hermes', () => {
  const BuiltInPluralRules = Intl.PluralRules;
  let createI18n;

  beforeAll(() => {
    delete Intl.PluralRules;
    jest.resetModules();
    ({ createI18n } = jest.requireActual('../../i18n/createI18n'));
  });

  afterAll(() => {
    Intl.PluralRules = BuiltInPluralRules;
  });

  it('installs a polyfill', () => {
    expect(Intl.PluralRules).toBeDefined();
    expect(Intl.PluralRules).not.toBe(BuiltInPluralRules);
  });

  it.each([
    ['common.starCount', ['# звезда', '# звезды', '# звёзд']],
    ['common.starTotal', ['1 из # звезды', '1 из # звёзд', '1 из # звёзд']],
    ['common.answerCount', ['# ответ', '# ответа', '# ответов']],
    ['interval.semitoneCount', ['# полутон', '# полутона', '# полутонов']],
    ['confusions.timesCount', ['# раз', '# раза', '# раз']],
    ['result.toFirstStar', ['# верный ответ', '# верных ответа', '# верных ответов']],
    ['result.toNextStar', ['# верный ответ', '# верных ответа', '# верных ответов']],
  ])('declines the Russian %s after every kind of number', (key, endings) => {
    const { t } = createI18n('ru');
    const countsByForm = [
      [1, 21, 51, 101],
      [2, 3, 4, 22, 104],
      [0, 5, 11, 12, 14, 20, 111],
    ];
    countsByForm.forEach((counts, formIndex) => {
      for (const count of counts) {
        const expected = new RegExp(`(^| )${endings[formIndex].replace('#', count)}$`);
        expect(t(key, { count, earned: 1 })).toMatch(expected);
      }
    });
  });

  it('uses the English singular for 1 only', () => {
    const { t } = createI18n('en');
    const texts = [0, 1, 2, 21].map((count) => t('common.starCount', { count }));
    expect(texts).toEqual(['0 stars', '1 star', '2 stars', '21 stars']);
  });
});
