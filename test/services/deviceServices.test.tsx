import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { deviceServices } from '../../src/services/device/deviceServices';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { toString: () => 'file:///cache', list: jest.fn() } },
  File: Object.assign(
    jest.fn((directory, name) => ({ uri: `${directory}/${name}` })),
    { downloadFileAsync: jest.fn(async (_url, file) => file) },
  ),
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const receipt = {
  url: 'https://pamposh.test/bookings/booking-1/receipt',
  headers: { Authorization: 'Bearer session-token' },
  fileName: 'receipt.pdf',
  mimeType: 'application/pdf',
};

function getPickerOptions() {
  const picker = Platform.select({
    ios: DateTimePicker,
    android: DateTimePickerAndroid.open,
  });
  return jest.mocked(picker).mock.lastCall[0];
}

test("opens the checkout in a session that ends on the server's return link", async () => {
  await deviceServices.openCheckout('https://pamposh.test/checkout/token-1');

  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://pamposh.test/checkout/token-1',
    'pamposh://checkout-return',
    { preferEphemeralSession: true },
  );
});

test("downloads a file with the session's token", async () => {
  await deviceServices.shareFile(receipt);

  expect(jest.mocked(File.downloadFileAsync).mock.lastCall[2].headers).toEqual({
    Authorization: 'Bearer session-token',
  });
});

test('deletes shared receipts and exports, and nothing else in the cache', () => {
  const deletedNames = [];
  jest.mocked(Paths.cache.list).mockReturnValue(
    ['receipt-PM-7K4Q2X.pdf', 'bookings.csv', 'ImagePicker'].map((name) => ({
      name,
      delete: () => deletedNames.push(name),
    })),
  );

  deviceServices.deleteSharedFiles();

  expect(deletedNames).toEqual(['receipt-PM-7K4Q2X.pdf', 'bookings.csv']);
});

test('shares the downloaded file', async () => {
  await deviceServices.shareFile(receipt);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/receipt.pdf', {
    mimeType: 'application/pdf',
  });
});

test.each([
  ['date', '2027-07-01', '2027-07-20'],
  ['time', '09:00', '23:30'],
])(
  'returns the %s that the picker shows, on a phone in Los Angeles',
  (mode, value, expectedValue) => {
    const onChange = jest.fn();
    render(
      <deviceServices.DatePicker
        mode={mode}
        label="Start"
        value={value}
        onChange={onChange}
        onClose={jest.fn()}
      />,
    );

    getPickerOptions().onValueChange({}, new Date(2027, 6, 20, 23, 30));

    expect(onChange).toHaveBeenLastCalledWith(expectedValue);
  },
);
