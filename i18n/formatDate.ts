import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { ru } from 'date-fns/locale/ru';
import type { i18n } from 'i18next';

/** Formats the day and month of `date`, and its year if that differs from the year of `today`. */
export function formatDate({ t, language }: i18n, date: Date, today: Date): string {
  const pattern = t(isSameYear(date, today) ? 'common.dateFormat' : 'common.dateFormatWithYear');
  return format(date, pattern, { locale: language === 'ru' ? ru : enUS });
}
