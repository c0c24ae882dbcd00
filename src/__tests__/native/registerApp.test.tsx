import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { createTestServices } from '../../../test/testServices';
import { registerApp } from '../../native/registerApp';

it('keeps the layout direction of the process while a change is pending', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const services = await createTestServices();
  services.device.setLayoutDirection('rtl');
  services.openDatabase = () => new Promise(() => {});

  registerApp(services);
  const Root = registerComponent.mock.lastCall![1]();
  await render(<Root />);

  expect(screen.root).toHaveStyle({ direction: 'ltr' });
});
