import { act, screen } from '@testing-library/react-native';
import Info from 'lucide-react-native/icons/info';
import {
  AccessibilityInfo,
  BackHandler,
  DeviceEventEmitter,
  Platform,
} from 'react-native';
import { renderComponent } from '../../../test/renderComponent';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ProgressOverlay } from '../../components/ProgressOverlay';
import { Screen } from '../../components/Screen';

function pressAndroidBack() {
  return act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

it('announces a banner when it appears', async () => {
  await renderComponent(<Banner icon={Info} title="Purchase pending" />);

  expect(
    jest.mocked(AccessibilityInfo).announceForAccessibility.mock.lastCall,
  ).toEqual(['Purchase pending']);
});

it('hides the controls below an overlay from TalkBack', async () => {
  await renderComponent(
    <Screen overlay={<Button label="Cancel" onPress={jest.fn()} />}>
      <Button label="Export" onPress={jest.fn()} />
    </Screen>,
  );

  expect(screen.getByRole('button')).toHaveAccessibleName('Cancel');
});

if (Platform.OS === 'android') {
  describe('the back button during a progress overlay', () => {
    it('cancels the task', async () => {
      const onCancel = jest.fn();
      await renderComponent(
        <ProgressOverlay title="Exporting" fraction={0} onCancel={onCancel} />,
      );

      await pressAndroidBack();

      expect(onCancel).toHaveBeenCalledTimes(1);
    });

    it('does not reach the navigator', async () => {
      const goBack = jest.fn(() => true);
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        goBack,
      );
      await renderComponent(<ProgressOverlay title="Updating" fraction={0} />);

      await pressAndroidBack();
      subscription.remove();

      expect(goBack).not.toHaveBeenCalled();
    });
  });
}
