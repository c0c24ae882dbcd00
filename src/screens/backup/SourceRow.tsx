import Diff from 'lucide-react-native/icons/diff';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportSource } from '../../backup/ImportContent';
import { IconTile } from '../../components/IconTile';
import { Logo } from '../../components/Logo';
import { Row } from '../../components/Row';

const TILE_SIZE = 44;

const PEER_TILES = {
  betterCounter: {
    icon: Diff,
    color: 'success',
    backgroundColor: 'successTint',
  },
  loop: { icon: Repeat, color: 'warning', backgroundColor: 'warningTint' },
} as const;

interface Props {
  source: ImportSource;
  subtitle?: string;
}

/** Names the app that a file comes from. */
export function SourceRow({ source, subtitle }: Props): ReactElement {
  const { t } = useTranslation();
  const isBackup = source === 'fivebar';
  return (
    <Row
      isTitleBold
      title={
        isBackup ? t('backup.import.sourceTitle') : t(`peers.${source}.title`)
      }
      subtitle={subtitle}
      leading={
        isBackup ? (
          <Logo size={TILE_SIZE} />
        ) : (
          <IconTile {...PEER_TILES[source]} size={TILE_SIZE} />
        )
      }
    />
  );
}
