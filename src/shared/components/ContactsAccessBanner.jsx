import { AccessBanner } from "./AccessBanner";

export function ContactsAccessBanner(bannerProps) {
  return (
    <AccessBanner
      permissionMessage="Autorisez l’accès aux contacts pour savoir qui fêter."
      failureMessage="Le carnet d’adresses ne répond pas."
      {...bannerProps}
    />
  );
}
