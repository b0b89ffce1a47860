// The real sheet needs native layout to open. This one renders its children at once.
jest.mock('@gorhom/bottom-sheet', () => {
  const { useImperativeHandle } = require('react');
  const { FlatList, ScrollView } = require('react-native');

  function BottomSheet({ ref, children }) {
    useImperativeHandle(ref, () => ({ snapToIndex: jest.fn(), close: jest.fn() }));
    return children;
  }

  return {
    __esModule: true,
    default: BottomSheet,
    BottomSheetFlatList: FlatList,
    BottomSheetScrollView: ScrollView,
    useBottomSheetInternal: () => null,
  };
});
