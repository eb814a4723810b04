import { createI18n } from '../../i18n/createI18n';
import { formatDate } from '../../i18n/formatDate';

const TODAY = new Date(2026, 5, 15);

describe('formatDate', () => {
  it.each([
    ['en', 'Mar 8'],
    ['ru', '8 мар.'],
  ])('omits the current year in %s', (language, expected) => {
    expect(formatDate(createI18n(language), new Date(2026, 2, 8), TODAY)).toBe(expected);
  });

  it.each([
    ['en', 'Dec 31, 2025'],
    ['ru', '31 дек. 2025'],
  ])('includes an earlier year in %s', (language, expected) => {
    expect(formatDate(createI18n(language), new Date(2025, 11, 31, 23, 59), TODAY)).toBe(expected);
  });

  it('puts a Russian month in the genitive', () => {
    expect(formatDate(createI18n('ru'), new Date(2026, 4, 9), TODAY)).toBe('9 мая');
  });
});
