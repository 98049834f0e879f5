import { useMemo, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useRecoilValue } from 'recoil';
import { createI18n } from '../i18n/createI18n';
import { createFormatter, type Formatter } from '../i18n/formatter';
import { localeAtom } from './atoms';
import { createRequiredContext } from './requiredContext';

const [FormatterContext, useFormatter] =
  createRequiredContext<Formatter>('FormatterContext');
export { useFormatter };

export function LocaleProvider({ children }: PropsWithChildren) {
  const locale = useRecoilValue(localeAtom);
  const i18n = useMemo(() => createI18n(locale), [locale]);
  const formatter = useMemo(
    () => createFormatter(i18n.t, locale),
    [i18n, locale],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}
