import { AccessBanner } from "./AccessBanner";

/** `purpose` completes the sentence « Autorisez l’accès au calendrier pour … ». */
export function CalendarAccessBanner({ purpose = "voir vos événements ici", ...bannerProps }) {
  return (
    <AccessBanner
      permissionMessage={`Autorisez l’accès au calendrier pour ${purpose}.`}
      failureMessage="Le calendrier du téléphone ne répond pas."
      {...bannerProps}
    />
  );
}
