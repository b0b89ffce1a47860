// The real sheet needs native layout to open. This one renders its children at once.
jest.mock('@gorhom/bottom-sheet', () => {
  const { Fragment, useImperativeHandle } = require('react');
  const { ScrollView } = require('react-native');

  function BottomSheet({ ref, children }) {
    useImperativeHandle(ref, () => ({ snapToIndex: jest.fn(), close: jest.fn() }));
    return children;
  }

  // FlatList would render its later rows on a timer, outside the test's act() calls.
  function BottomSheetFlatList({
    data,
    renderItem,
    keyExtractor = (item) => item.id,
    ...listProps
  }) {
    return (
      <>
        {listProps.ListHeaderComponent}
        {data.map((item, index) => (
          <Fragment key={keyExtractor(item, index)}>{renderItem({ item, index })}</Fragment>
        ))}
        {data.length === 0 && listProps.ListEmptyComponent}
        {listProps.ListFooterComponent}
      </>
    );
  }

  return {
    __esModule: true,
    default: BottomSheet,
    BottomSheetFlatList,
    BottomSheetScrollView: ScrollView,
    useBottomSheetInternal: () => null,
  };
});
