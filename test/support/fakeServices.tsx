import { TextInput } from 'react-native';
import { DemoSignInButtons } from '../../dev/DemoSignInButtons';
import { createFakePushService } from '../../dev/fakePushService';
import { API_BASE_URL, stallRequest } from './fakeApi';

function FakeDatePicker({ label, onChange }) {
  return <TextInput aria-label={`${label} picker`} onChangeText={onChange} />;
}

/** The user cancels the picker and an upload never ends, unless a test says otherwise. */
function createFakeMediaService() {
  return {
    pickFiles: jest.fn(async () => []),
    convertImage: jest.fn(async (file) => ({
      ...file,
      uri: `${file.uri}.jpg`,
    })),
    captureFirstFrame: jest.fn(async () => ({
      uri: 'file:///frame',
      sizeBytes: 1000,
    })),
    uploadFile: jest.fn(stallRequest),
  };
}

export function createFakeServices(overrides = {}) {
  return {
    apiBaseUrl: API_BASE_URL,
    SignInButtons: DemoSignInButtons,
    push: createFakePushService(),
    openCheckout: jest.fn(async () => {}),
    shareText: jest.fn().mockResolvedValue('shared'),
    shareFile: jest.fn(async () => {}),
    deleteSharedFiles: jest.fn(),
    DatePicker: FakeDatePicker,
    media: createFakeMediaService(),
    ...overrides,
  };
}
