import { useDeferredValue, useState } from "react";

/**
 * Returns `fieldProps` for a SearchField and the trimmed `query`. The query is deferred, so a
 * keystroke is painted before a long list is filtered.
 */
export function useSearchQuery() {
  const [text, setText] = useState("");
  const query = useDeferredValue(text).trim();
  return {
    query,
    fieldProps: { value: text, onChangeText: setText },
    clearQuery: () => setText(""),
  };
}
