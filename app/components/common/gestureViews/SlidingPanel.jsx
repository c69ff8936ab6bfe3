import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';

const SLIDE = { duration: 220 };

/** A panel that slides up from the bottom edge, is as tall as its children, and scrolls them. */
export default function SlidingPanel({ topInset, closesOnSwipe, onClose, style, children }) {
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backgroundComponent={null}
      animationConfigs={SLIDE}
      topInset={topInset}
      // Room for over-drag hangs below the screen, and a browser scrolls into it to show a focused field.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enablePanDownToClose={closesOnSwipe}
      keyboardBlurBehavior="restore"
      onClose={onClose}
      style={style}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">{children}</BottomSheetScrollView>
    </BottomSheet>
  );
}
