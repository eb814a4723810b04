// Hermes has no Intl.PluralRules, which i18next needs for Russian plural forms.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../domain/settings';
import { en } from './en';
import { ru } from './ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

type RussianPluralKey<Key> = Key extends `${infer Base}_other`
  ? `${Base}_${'few' | 'many'}`
  : never;

/** The keys of `Source`, plus the two further Russian forms of each plural. */
type RussianText<Source> = Source extends string
  ? Source
  : { [Key in keyof Source]: RussianText<Source[Key]> } & Record<
      RussianPluralKey<keyof Source>,
      string
    >;

const resources = {
  en: { translation: en },
  ru: { translation: ru satisfies RussianText<typeof en> },
};

/** Returns an instance that is ready synchronously. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources,
    initAsync: false,
    // Without explicit separators, each lookup first tests whether its key is natural language.
    keySeparator: '.',
    nsSeparator: false,
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('lowercase', (value: string) => value.toLowerCase());
  return instance;
}
