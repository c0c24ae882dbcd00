import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { PressableScale } from '../../components/PressableScale';
import { SectionLabel } from '../../components/SectionLabel';
import { COUNTER_COLORS } from '../../domain/counterColors';
import { useCounterScheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';

type ColorName = keyof typeof COUNTER_COLORS;

const COLOR_NAMES = Object.keys(COUNTER_COLORS) as ColorName[];

interface Props {
  selectedColor: string;
  /** The colour before editing. It gets its own swatch if the palette lacks it. */
  initialColor: string;
  onChange: (color: string) => void;
}

interface SwatchProps {
  color: string;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function isSameColor(left: string, right: string): boolean {
  return left.toUpperCase() === right.toUpperCase();
}

function Swatch({
  color,
  label,
  isSelected,
  onPress,
}: SwatchProps): ReactElement {
  const { fill, onFill } = useCounterScheme(color);
  const ringStyle = { borderColor: isSelected ? fill : 'transparent' };
  return (
    <PressableScale
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      pressedScale={0.88}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.ring, ringStyle]}>
        <View style={[styles.swatch, { backgroundColor: fill }]}>
          {isSelected && <Icon icon={Check} color={onFill} strokeWidth={2.5} />}
        </View>
      </View>
    </PressableScale>
  );
}

export function ColorPicker({
  selectedColor,
  initialColor,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const palette = COLOR_NAMES.map(name => ({
    color: COUNTER_COLORS[name],
    label: t(`editor.colors.${name}`),
  }));
  const options = palette.some(({ color }) => isSameColor(color, initialColor))
    ? palette
    : [...palette, { color: initialColor, label: t('editor.importedColor') }];

  return (
    <View>
      <SectionLabel>{t('editor.color')}</SectionLabel>
      <Panel
        role="radiogroup"
        aria-label={t('editor.color')}
        style={styles.grid}
      >
        {options.map(({ color, label }) => (
          <Swatch
            key={color}
            color={color}
            label={label}
            isSelected={isSameColor(color, selectedColor)}
            onPress={() => onChange(color)}
          />
        ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.small },
  // Just under a fifth, so that rounding never wraps the fifth swatch.
  target: { width: '19.99%', alignItems: 'center', paddingVertical: 1 },
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 3,
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
