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

  it('changes the number format when only the region differs', () => {
    const i18n = createI18n(buildLocale('en-IN'));

    applyLocale(i18n, buildLocale('en-GB'));

    expect(i18n.t('common.counterCount', { count: 100000 })).toBe(
      '100,000 counters',
    );
  });
});
