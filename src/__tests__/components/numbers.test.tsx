import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/interactions';
import { renderComponent } from '../../../test/renderComponent';
import { AmountField } from '../../components/AmountField';
import { AnimatedValue } from '../../components/AnimatedValue';
import { computeFittingFontSize } from '../../components/numberMetrics';

describe('AnimatedValue', () => {
  it('exposes only the latest value during a transition', async () => {
    const { rerender } = await renderComponent(
      <AnimatedValue value={9} maxFontSize={36} />,
    );

    await rerender(<AnimatedValue value={10} maxFontSize={36} />);
    await rerender(<AnimatedValue value={11} maxFontSize={36} />);

    expect(screen.getByText(/\d/)).toHaveTextContent('11');
  });

  it('is named by its value and unit', async () => {
    await renderComponent(
      <AnimatedValue value={1240} unit="reps" maxFontSize={36} />,
    );

    expect(screen.getByLabelText('1,240 reps')).toBeOnTheScreen();
  });

  it('shrinks a long value to the measured width', async () => {
    await renderComponent(
      <AnimatedValue value={1234567.89} maxFontSize={36} />,
    );

    await fireEvent(screen.getByLabelText('1,234,567.89'), 'layout', {
      nativeEvent: { layout: { width: 140 } },
    });

    expect(screen.getByText('1,234,567.89')).toHaveStyle({ fontSize: 21 });
  });
});

describe('computeFittingFontSize', () => {
  it('never exceeds maxFontSize', () => {
    expect(computeFittingFontSize('6', 300, 36)).toBe(36);
  });

  it('gives an Arabic number, with its direction mark, the size of a Latin one', () => {
    expect(computeFittingFontSize('\u061C-١٬٢٣٤٫٥', 110, 36)).toBe(
      computeFittingFontSize('-1,234.5', 110, 36),
    );
  });

  it('leaves room for the unit', () => {
    expect(computeFittingFontSize('9,680', 110, 36, 40)).toBe(
      computeFittingFontSize('9,680', 70, 36),
    );
  });

  it('takes the whole line when room for the unit would make the number too small', () => {
    expect(computeFittingFontSize('1,234,567.89', 110, 36, 40)).toBe(
      computeFittingFontSize('1,234,567.89', 110, 36),
    );
  });
});

describe('AmountField', () => {
  it.each([
    ['5', '-5'],
    ['-5', '5'],
    [' −2,5', '2,5'],
    ['+5', '-5'],
    ['', '-'],
  ])('changes the sign of "%s" to give "%s"', async (text, expectedText) => {
    const onChangeText = jest.fn();
    await renderComponent(
      <AmountField
        label="Amount"
        hasSignToggle
        value={text}
        onChangeText={onChangeText}
      />,
    );

    await pressButton('Change sign of Amount');

    expect(onChangeText).toHaveBeenCalledWith(expectedText);
  });
});
