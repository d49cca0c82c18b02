import { Image } from "expo-image";
import { useState } from "react";
import { View } from "react-native";
import { getInitials } from "../lib/initials";
import { useContactPhoto } from "../queries/useContactPhoto";
import { Typography } from "./Typography";

const TONES = ["accent", "feast", "schoolHoliday", "nameDay"];
const SIZES = {
  row: { diameter: 44, variant: "rowTitle" },
  card: { diameter: 72, variant: "title" },
  hero: { diameter: 112, variant: "figure" },
};

function getTone(name) {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return TONES[checksum % TONES.length];
}

/**
 * The photo of `person` (`{ displayName, photoContactId }`), or initials without one or when it
 * fails.
 */
export function ContactAvatar({ person, size = "row" }) {
  const photoUri = useContactPhoto(person.photoContactId);
  const [failedUri, setFailedUri] = useState(null);
  const { diameter, variant } = SIZES[size];
  const dimensions = { width: diameter, height: diameter };
  const tone = getTone(person.displayName);

  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-full bg-${tone}Subtle`}
      style={dimensions}
    >
      {photoUri !== null && photoUri !== failedUri ? (
        <Image
          testID="contact-photo"
          source={{ uri: photoUri }}
          style={dimensions}
          recyclingKey={photoUri}
          cachePolicy="memory"
          onError={() => setFailedUri(photoUri)}
        />
      ) : (
        <Typography variant={variant} color={tone} maxFontSizeMultiplier={1}>
          {getInitials(person.displayName)}
        </Typography>
      )}
    </View>
  );
}
