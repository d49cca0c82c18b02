import { View } from "react-native";
import { Row } from "../../../shared/components/Row";
import { Typography } from "../../../shared/components/Typography";
import { insertSectionRows } from "../../../shared/lib/sectionRows";
import { normalizeSearchText } from "../../../shared/lib/textNormalization";
import { DirectoryScreen } from "../components/DirectoryScreen";
import { getFlagEmoji, searchDialCodes } from "../lib/dialCodeSearch";

function buildRows(query) {
  const rows = searchDialCodes(query).map((dialCode) => ({ key: dialCode.iso2, ...dialCode }));
  return query === ""
    ? insertSectionRows(rows, ({ countryFr }) => normalizeSearchText(countryFr[0]).toUpperCase())
    : rows;
}

function renderRow({ iso2, countryFr, code }) {
  return (
    <Row
      leading={
        <View
          aria-hidden
          className="h-11 w-11 items-center justify-center rounded-tile bg-groupedBackground"
        >
          <Typography variant="title" maxFontSizeMultiplier={1}>
            {getFlagEmoji(iso2)}
          </Typography>
        </View>
      }
      title={countryFr}
      titleLines={4}
      trailing={
        <Typography variant="subheading" color="accent" isTabular>
          {code}
        </Typography>
      }
    />
  );
}

export function DialCodesScreen() {
  return (
    <DirectoryScreen
      title="Indicatifs"
      searchLabel="Pays ou indicatif"
      buildRows={buildRows}
      renderRow={renderRow}
    />
  );
}
