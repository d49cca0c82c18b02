import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Chip } from "../../../shared/components/Chip";
import { OptionRow } from "../../../shared/components/OptionRow";
import { SheetFrame } from "../../../shared/components/SheetFrame";
import { SheetTitle } from "../../../shared/components/SheetTitle";
import { setMembership } from "../../../shared/lib/collections";
import { formatShortDate } from "../../../shared/lib/frenchDates";

const SNAP_POINTS = ["90%"];

export function ItemSelectionSheet({
  isOpen,
  onClose,
  title,
  subtitle,
  items,
  excludedKeys,
  onChange,
}) {
  const insets = useSafeAreaInsets();

  function renderItem({ item }) {
    const isSelected = !excludedKeys.includes(item.key);
    return (
      <OptionRow
        role="checkbox"
        title={item.title}
        subtitle={formatShortDate(item.startDate, { withYear: true })}
        isSelected={isSelected}
        onPress={() => onChange(setMembership(excludedKeys, item.key, isSelected))}
      />
    );
  }

  return (
    <SheetFrame
      isOpen={isOpen}
      onClose={onClose}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
    >
      <View aria-hidden={!isOpen} className="px-5">
        <SheetTitle title={title} subtitle={subtitle} onClose={onClose} />
        <View className="flex-row flex-wrap gap-2 py-2">
          <Chip label="Tout cocher" onPress={() => onChange([])} />
          <Chip label="Tout décocher" onPress={() => onChange(items.map((item) => item.key))} />
        </View>
      </View>
      <BottomSheetFlatList
        aria-hidden={!isOpen}
        data={items}
        extraData={excludedKeys}
        renderItem={renderItem}
        windowSize={5}
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: insets.bottom + 16 }}
      />
    </SheetFrame>
  );
}
