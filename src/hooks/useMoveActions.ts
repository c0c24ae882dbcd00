import { useTranslation } from 'react-i18next';
import type { AccessibilityActionInfo } from 'react-native';

/** The `moveUp` and `moveDown` actions with which a screen reader reorders a list item. */
export function useMoveActions(
  isFirst: boolean,
  isLast: boolean,
): AccessibilityActionInfo[] {
  const { t } = useTranslation();
  return [
    ...(isFirst ? [] : [{ name: 'moveUp', label: t('common.moveUp') }]),
    ...(isLast ? [] : [{ name: 'moveDown', label: t('common.moveDown') }]),
  ];
}
