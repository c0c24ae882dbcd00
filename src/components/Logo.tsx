import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { WHITE } from '../theme/colorMath';
import { BRAND_COLORS } from '../theme/palettes';

const DIAGONAL_PATH = 'M19 60l58-24';

interface Props {
  size: number;
}

/** The five-bar tally mark. Its colours are the same in every theme. */
export function Logo({ size }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={BRAND_COLORS.blue} />
        <G strokeWidth={7} strokeLinecap="round">
          <Path
            d="M28.5 28v40M41.5 28v40M54.5 28v40M67.5 28v40"
            stroke={WHITE}
          />
          <Path
            d={DIAGONAL_PATH}
            stroke={BRAND_COLORS.blue}
            strokeWidth={12.3}
          />
          <Path d={DIAGONAL_PATH} stroke={BRAND_COLORS.amber} />
        </G>
      </Svg>
    </View>
  );
}
