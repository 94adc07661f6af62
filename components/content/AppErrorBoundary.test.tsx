import {fireEvent, render, screen} from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import {Text} from 'react-native';

import {AppErrorBoundary} from './AppErrorBoundary';

jest.mock('expo-splash-screen', () => ({hide: jest.fn()}));

function renderFailingChild() {
  jest.spyOn(console, 'error').mockImplementation();
  const renderChild = jest.fn(() => {
    throw new Error('render failed');
  });
  const Child = () => renderChild();
  render(<Child />, {wrapper: AppErrorBoundary});
  return renderChild;
}

test('mounts the children again when Restart is pressed', () => {
  const renderChild = renderFailingChild();

  renderChild.mockReturnValue(<Text>Recovered</Text>);
  fireEvent.press(screen.getByRole('button', {name: 'Restart'}));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

test('hides the splash screen after an error in the first render', () => {
  renderFailingChild();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
