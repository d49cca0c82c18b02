import { FlashList } from "@shopify/flash-list";
import { useCallback } from "react";
import { SectionTitle } from "./SectionTitle";

const CONTENT_STYLE = { paddingHorizontal: 20, paddingBottom: 24 };
// FlashList anchors the visible row by default, which hides the first results of a new filter.
const UNANCHORED = { disabled: true };

function getRowKey(row) {
  return row.key;
}

function getRowType(row) {
  return row.sectionTitle === undefined ? (row.type ?? "row") : "section";
}

/**
 * A FlashList of `rows`, each with a `key`. A row with a `sectionTitle` is a header; `renderRow`
 * draws the others. FlashList misplaces `initialScrollIndex` among rows of varying height, so a
 * list starts with its most useful row instead.
 */
export function SectionedList({ rows, renderRow, ...listProps }) {
  const renderItem = useCallback(
    ({ item: row }) =>
      getRowType(row) === "section" ? (
        <SectionTitle>{row.sectionTitle}</SectionTitle>
      ) : (
        renderRow(row)
      ),
    [renderRow],
  );

  return (
    <FlashList
      data={rows}
      renderItem={renderItem}

      keyExtractor={getRowKey}
      getItemType={getRowType}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}
