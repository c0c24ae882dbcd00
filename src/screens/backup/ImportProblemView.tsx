import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import type { ImportProblem } from '../../hooks/useImport';

type TitleKey = 'notRecognized' | 'newerVersion' | 'tooLarge' | 'readFailed';

const TITLE_KEYS: Partial<Record<ImportProblem['reason'], TitleKey>> = {
  newerVersion: 'newerVersion',
  fileTooLarge: 'tooLarge',
  peerFileTooLarge: 'tooLarge',
  readFailed: 'readFailed',
};

interface Props {
  problem: ImportProblem;
}

export function ImportProblemView({ problem }: Props): ReactElement {
  const { t } = useTranslation();
  const title = t(
    `backup.problemTitles.${TITLE_KEYS[problem.reason] ?? 'notRecognized'}`,
  );
  const { path = '', rowNumber = 0 } = problem.location;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title, problem]);

  return (
    <EmptyState
      icon={FileX}
      iconColor="danger"
      iconBackgroundColor="dangerTint"
      title={title}
      message={t(`backup.problems.${problem.reason}`, { path, rowNumber })}
    />
  );
}
