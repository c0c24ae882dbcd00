import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { ChartText, useChartFontScale } from './ChartText';
import { getBandCenter, getBandWidth, type Plot } from './plot';

const MAX_LABEL_COUNT = 12;

/** An upper estimate of a label's average character width. */
const CHARACTER_WIDTH = 0.62 * TYPOGRAPHY.footnote.fontSize;

interface Props {
  plot: Plot;
  getLabel: (bandIndex: number) => string;
}

/** Labels every band if the labels fit. Otherwise it labels both ends and, if it fits, the middle. */
export function TimeAxis({ plot, getLabel }: Props): ReactElement {
  const fontScale = useChartFontScale();
  const { width, bandCount } = plot;

  function canFitLabels(bandIndexes: number[]): boolean {
    const maxLength = Math.max(
      ...bandIndexes.map(index => getLabel(index).length),
    );
    return (
      maxLength * CHARACTER_WIDTH * fontScale <= width / bandIndexes.length
    );
  }

  const bandIndexes =
    bandCount <= MAX_LABEL_COUNT ? [...Array(bandCount).keys()] : null;
  if (bandIndexes !== null && canFitLabels(bandIndexes)) {
    return (
      <View aria-hidden style={[styles.axis, { width }]}>
        {bandIndexes.map(index => (
          <ChartText
            key={index}
            isCentered
            style={{ minWidth: getBandWidth(plot) }}
          >
            {getLabel(index)}
          </ChartText>
        ))}
      </View>
    );
  }

  const middleIndex = Math.floor(bandCount / 2);
  const middleStart = getBandCenter(plot, middleIndex) - width / 2;
  return (
    <View aria-hidden style={[styles.axis, { width }]}>
      <ChartText numberOfLines={1}>{getLabel(0)}</ChartText>
      {canFitLabels([0, middleIndex, bandCount - 1]) && (
        <ChartText
          isCentered
          style={[styles.middleLabel, { start: middleStart, width }]}
        >
          {getLabel(middleIndex)}
        </ChartText>
      )}
      <ChartText numberOfLines={1}>{getLabel(bandCount - 1)}</ChartText>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: SPACING.small,
  },
  middleLabel: { position: 'absolute' },
});
