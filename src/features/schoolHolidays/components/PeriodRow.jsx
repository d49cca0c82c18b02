import { useNavigation } from "@react-navigation/native";
import { IconTile } from "../../../shared/components/IconTile";
import { Row } from "../../../shared/components/Row";
import { Typography } from "../../../shared/components/Typography";
import { countDaysBetween } from "../../../shared/lib/civilDate";
import { formatCount } from "../../../shared/lib/frenchText";
import { formatPeriodDates, formatShortLabel, PROVISIONAL_LABEL } from "../lib/schoolHolidayTexts";
import { getPeriodIcon } from "./periodIcons";

export function PeriodRow({ period, title = formatShortLabel(period) }) {
  const navigation = useNavigation();
  const dayCount = period.end === null ? null : countDaysBetween(period.start, period.end);
  return (
    <Row
      leading={<IconTile icon={getPeriodIcon(period)} tone="schoolHoliday" />}
      title={title}
      subtitle={formatPeriodDates(period)}
      footer={
        period.isProvisional && (
          <Typography variant="label" color="nameDay">
            {PROVISIONAL_LABEL}
          </Typography>
        )
      }
      trailing={
        dayCount !== null && (
          <Typography
            variant="caption"
            color="secondaryText"
            aria-label={formatCount(dayCount, "jour")}
            isTabular
          >
            {`${dayCount} j`}
          </Typography>
        )
      }
      onPress={() => navigation.push("SchoolPeriodDetail", { periodId: period.id })}
    />
  );
}
