import { View } from "react-native";
import { Card } from "../../../shared/components/Card";
import { Figure } from "../../../shared/components/Figure";
import { Typography } from "../../../shared/components/Typography";
import { formatDate } from "../../../shared/lib/frenchDates";
import { capitalizeText, pluralizeWord } from "../../../shared/lib/frenchText";

function FigureCard({ background, color, label, children }) {
  return (
    <View accessible className="flex-1">
      <Card background={background} className="grow justify-between gap-1 p-4">
        <Typography variant="rowTitle" color={color} maxFontSizeMultiplier={1.4}>
          {label}
        </Typography>
        {children}
      </Card>
    </View>
  );
}

/** The date and age of the next birthday, beside the number of days left. */
export function BirthdayFigures({ date, age, dayCount }) {
  return (
    <View className="flex-row gap-2.5 pb-2.5">
      <FigureCard
        background="birthdaySubtle"
        color="birthday"
        label={capitalizeText(formatDate(date, { withWeekday: true }))}
      >
        {age === null ? (
          <Typography variant="subheading" color="birthday">
            Anniversaire
          </Typography>
        ) : (
          <Figure value={age} unit={pluralizeWord(age, "an")} color="birthday" />
        )}
      </FigureCard>
      <FigureCard
        background="surface"
        color="secondaryText"
        label={dayCount === 0 ? "C’est" : "Dans"}
      >
        {dayCount === 0 ? (
          <Typography variant="subheading" maxFontSizeMultiplier={1.2}>
            {"aujourd’hui\u00a0!"}
          </Typography>
        ) : (
          <Figure value={dayCount} unit={pluralizeWord(dayCount, "jour")} />
        )}
      </FigureCard>
    </View>
  );
}
