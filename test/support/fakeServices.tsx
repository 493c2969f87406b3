import { TextInput } from 'react-native';
import { DemoSignInButtons } from '../../dev/DemoSignInButtons';
import { createFakePushService } from '../../dev/fakePushService';
import { API_BASE_URL } from './fakeApi';

function FakeDatePicker({ label, onChange }) {
  return <TextInput aria-label={`${label} picker`} onChangeText={onChange} />;
}

export function createFakeServices(overrides = {}) {
  return {
    apiBaseUrl: API_BASE_URL,
    SignInButtons: DemoSignInButtons,
    push: createFakePushService(),
    openCheckout: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
    DatePicker: FakeDatePicker,
    ...overrides,
  };
}
