import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { AppText } from '../AppText';

export function ChartCaption(props: TextProps): ReactElement {
  return <AppText variant="caption" color="textMuted" {...props} />;
}
