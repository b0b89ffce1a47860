import { act, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Text } from 'react-native';

import { renderScreen } from '../testing/renderScreen';
import { useCameraPermission } from './useCameraPermission';

function PermissionStatus() {
  return <Text>{useCameraPermission().status}</Text>;
}

test('reads a permission that was granted on another screen', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  const { navigation } = renderScreen(<PermissionStatus />);
  await screen.findByText('undetermined');
  act(() => navigation.navigate('NewIssue'));
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status: 'granted' });

  act(() => navigation.goBack());

  expect(await screen.findByText('granted')).toBeOnTheScreen();
});
