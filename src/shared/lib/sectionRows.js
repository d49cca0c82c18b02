/** Returns `rows` with a header row wherever `getSectionKey(row)` differs from the previous row's. */
export function insertSectionRows(rows, getSectionKey, formatTitle = String) {
  const sectionedRows = [];
  let currentKey = null;
  for (const row of rows) {
    const sectionKey = getSectionKey(row);
    if (sectionKey !== currentKey)
      sectionedRows.push({ key: `section:${sectionKey}`, sectionTitle: formatTitle(sectionKey) });
    currentKey = sectionKey;
    sectionedRows.push(row);
  }
  return sectionedRows;
}

/** Returns the index of the first row dated `date` or later, or of its header if it opens a section; 0 if none. */
export function findDateRowIndex(rows, date) {
  const index = rows.findIndex((row) => row.date >= date);
  if (index <= 0) return 0;
  return rows[index - 1].sectionTitle === undefined ? index : index - 1;
}
