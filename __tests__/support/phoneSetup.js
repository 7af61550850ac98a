import 'react-native-gesture-handler/jestSetup';

// The real sheet needs native layout, so the browser tests cover it.
jest.mock('@gorhom/bottom-sheet', () => {
  const { ScrollView, TextInput, View } = require('react-native');
  return {
    __esModule: true,
    default: ({ children, accessible }) => <View accessible={accessible}>{children}</View>,
    BottomSheetScrollView: ScrollView,
    BottomSheetTextInput: TextInput,
    useBottomSheetTimingConfigs: (config) => config,
  };
});

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('@/store/services', () => ({ deviceServices: {} }));
