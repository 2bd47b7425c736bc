// The module reads its TurboModule on import, which throws under the Android preset.
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: jest.fn() },
}));
