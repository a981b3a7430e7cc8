import { useImperativeHandle } from 'react';

export {
  FlatList as BottomSheetFlatList,
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';

/** A sheet without animation. Unlike the library's own mock, it calls `onClose` when it is closed. */
export default function BottomSheet({ ref, onClose, handleComponent: Handle, children }) {
  useImperativeHandle(ref, () => ({ forceClose: onClose }));
  return (
    <>
      <Handle />
      {children}
    </>
  );
}
