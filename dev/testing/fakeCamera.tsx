import { act } from '@testing-library/react-native';
import { createPermissionHook, PermissionStatus, type PermissionResponse } from 'expo';
import type { CameraViewProps } from 'expo-camera';
import { Component } from 'react';

export { PermissionStatus };

export const FAKE_PICTURE = { uri: 'file:///picture.jpg', width: 1200, height: 1600 };

const DEFAULT_STATE = {
  status: PermissionStatus.GRANTED,
  /** The user's answer to the system's permission dialog. */
  requestedStatus: PermissionStatus.GRANTED,
  isAvailable: true,
};

/** Replaces expo-camera in Jest. A test sets the fields before it opens a camera tab. */
export const fakeCamera = {
  ...DEFAULT_STATE,
  /** The mounted view, or null while the camera is stopped. */
  view: null as CameraView | null,

  reset() {
    Object.assign(fakeCamera, DEFAULT_STATE);
  },

  /** Reports `data` as several consecutive frames would, with no render between them. */
  detectBarcode(data: string, frameCount = 5) {
    const { view } = fakeCamera;
    if (!view) throw new Error(`The camera is stopped and cannot detect data=${data}`);
    const bounds = { origin: { x: 0, y: 0 }, size: { width: 0, height: 0 } };
    act(() => {
      for (let index = 0; index < frameCount; index++) {
        view.props.onBarcodeScanned?.({ data, type: 'ean13', cornerPoints: [], bounds });
      }
    });
  },
};

async function getPermission(): Promise<PermissionResponse> {
  const { status } = fakeCamera;
  const canAskAgain = status !== PermissionStatus.DENIED;
  return { status, granted: status === PermissionStatus.GRANTED, canAskAgain, expires: 'never' };
}

export const useCameraPermissions = createPermissionHook({
  getMethod: getPermission,
  requestMethod() {
    fakeCamera.status = fakeCamera.requestedStatus;
    return getPermission();
  },
});

export class CameraView extends Component<CameraViewProps> {
  override componentDidMount() {
    fakeCamera.view = this;
    if (fakeCamera.isAvailable) this.props.onCameraReady?.();
    else this.props.onMountError?.({ message: 'Camera could not be started' });
  }

  override componentWillUnmount() {
    if (fakeCamera.view === this) fakeCamera.view = null;
  }

  async takePictureAsync() {
    return FAKE_PICTURE;
  }

  override render() {
    return null;
  }
}
