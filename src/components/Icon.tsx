import type { LucideProps } from 'lucide-react-native';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { type Color, useColor } from '../theme/ThemeProvider';

/** The default export of `lucide-react-native/icons/<name>`. */
export type IconComponent = ComponentType<LucideProps>;

interface Props {
  icon: IconComponent;
  size?: number;
  color?: Color;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  strokeWidth = 2,
  isFilled = false,
}: Props): ReactElement {
  const resolvedColor = useColor(color);
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={resolvedColor}
        strokeWidth={strokeWidth}
        fill={isFilled ? resolvedColor : 'none'}
      />
    </View>
  );
}
