import type { LucideProps } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutDirection } from '../i18n/LocaleProvider';
import type { IconComponent } from './Icon';

/** Returns an icon that is mirrored in right-to-left layouts. Call it at module level. */
export function createDirectionalIcon(Glyph: IconComponent): IconComponent {
  return function DirectionalIcon(props: LucideProps): ReactElement {
    const isMirrored = useLayoutDirection() === 'rtl';
    return (
      <View style={isMirrored && styles.mirrored}>
        <Glyph {...props} />
      </View>
    );
  };
}

export const BackIcon = createDirectionalIcon(ChevronLeft);
export const ForwardIcon = createDirectionalIcon(ChevronRight);
export const UndoIcon = createDirectionalIcon(Undo2);

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
