import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Icon } from './Icon';

/** A larger icon would take too much width from its text. */
const MAX_FONT_SCALE = 1.6;

interface Props extends ComponentProps<typeof Icon> {
  /** At font scale 1. */
  size: number;
}

/** An icon in a line of text, which grows with the text. */
export function InlineIcon({ size, ...iconProps }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Icon {...iconProps} size={size * Math.min(fontScale, MAX_FONT_SCALE)} />
  );
}
