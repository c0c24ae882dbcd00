import { createFakeDevice } from '../../../test/fakeDevice';
import { applyLocale, createI18n } from '../../i18n/createI18n';
import { resolveLocale } from '../../i18n/locale';

function buildLocale(tag: string) {
  return resolveLocale('system', createFakeDevice({ localeTags: [tag] }));
}

describe('createI18n', () => {
  it('translates as soon as it returns', () => {
    expect(createI18n(buildLocale('en-GB')).t('common.save')).toBe('Save');
  });

  it('selects the singular form for a count of 1', () => {
    const { t } = createI18n(buildLocale('en-GB'));

    expect(t('common.counterCount', { count: 1 })).toBe('1 counter');
  });

  it.each([
    ['fr-FR', 0, '0 compteur'],
    ['pt-BR', 0, '0 contador'],
    ['es-ES', 1_000_000, '1.000.000 de contadores'],
    ['ru-RU', 21, '21 счётчик'],
    ['ru-RU', 22, '22 счётчика'],
    ['ru-RU', 11, '11 счётчиков'],
    ['zh-Hans-CN', 3, '3 个计数器'],
    ['ar-EG', 2, 'عدّادان'],
    ['ar-EG', 11, '\u2068١١\u2069 عدّادًا'],
  ])('selects the plural form of %s for %i', (tag, count, expectedText) => {
    const { t } = createI18n(buildLocale(tag));

    expect(t('common.counterCount', { count })).toBe(expectedText);
  });

  it('isolates an interpolated value in Arabic', () => {
    const { t } = createI18n(buildLocale('ar-EG'));

    expect(t('common.deleteItem', { name: 'C++' })).toBe('حذف \u2068C++\u2069');
  });

  it('formats a count for the region', () => {
    const { t } = createI18n(buildLocale('en-IN'));

    expect(t('common.counterCount', { count: 100000 })).toBe(
      '1,00,000 counters',
    );
  });

  it.each(['<b>Tea & "cake"</b>', '{{name}}', '$t(common.save)', '$&'])(
    'inserts the text %s verbatim',
    name => {
      const { t } = createI18n(buildLocale('en-GB'));

      expect(t('common.deleteItem', { name })).toBe(`Delete ${name}`);
    },
  );
});

describe('applyLocale', () => {
  it('changes the language before it returns', () => {
    const i18n = createI18n(buildLocale('en-GB'));

    applyLocale(i18n, buildLocale('pt-BR'));

    expect(i18n.language).toBe('pt-BR');
  });

  it('stops isolating values after a change from Arabic', () => {
    const i18n = createI18n(buildLocale('ar-EG'));

    applyLocale(i18n, buildLocale('en-GB'));

    expect(i18n.t('common.deleteItem', { name: 'C++' })).toBe('Delete C++');
  });

  it('changes the number format when only the region differs', () => {
    const i18n = createI18n(buildLocale('en-IN'));

    applyLocale(i18n, buildLocale('en-GB'));

    expect(i18n.t('common.counterCount', { count: 100000 })).toBe(
      '100,000 counters',
    );
  });
});
