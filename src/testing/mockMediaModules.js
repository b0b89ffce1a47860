// Jest set-up: replaces the native camera and video views with views that keep their props.

jest.mock('expo-camera', () => {
  const { createPermissionHook } = require('expo');
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const permission = { status: 'granted', granted: true, canAskAgain: true };
  const cameraHandle = {
    takePictureAsync: jest.fn(),
    recordAsync: jest.fn(),
    stopRecording: jest.fn(),
  };

  function CameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => cameraHandle);
    return <View testID="camera-view" {...props} />;
  }

  const Camera = {
    getCameraPermissionsAsync: jest.fn(async () => permission),
    requestCameraPermissionsAsync: jest.fn(async () => permission),
  };
  const useCameraPermissions = createPermissionHook({
    getMethod: Camera.getCameraPermissionsAsync,
    requestMethod: Camera.requestCameraPermissionsAsync,
  });

  return { Camera, CameraView, cameraHandle, useCameraPermissions };
});

jest.mock('expo-video', () => {
  const { EventEmitter } = require('expo');
  const { useState } = require('react');
  const { View } = require('react-native');

  function useVideoPlayer(source, setUpPlayer) {
    const [player] = useState(() => {
      const state = { source, status: 'readyToPlay', play: jest.fn(), pause: jest.fn() };
      const newPlayer = Object.assign(new EventEmitter(), state);
      setUpPlayer?.(newPlayer);
      return newPlayer;
    });
    return player;
  }

  return { useVideoPlayer, VideoView: (props) => <View testID="video-view" {...props} /> };
});

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
  useKeepAwake: jest.fn(),
}));
