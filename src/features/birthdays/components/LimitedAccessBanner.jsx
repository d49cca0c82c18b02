import { Banner } from "../../../shared/components/Banner";
import { useServices } from "../../../shared/hooks/useServices";
import { useReloadContacts } from "../../../shared/queries/useContacts";

export function LimitedAccessBanner({ permission, className }) {
  const { contactStore } = useServices();
  const reloadContacts = useReloadContacts();
  if (permission.status !== "limited") return null;

  // The system settings offer the same choice when the picker cannot open.
  const extendAccess = () =>
    contactStore.extendAccess().then(reloadContacts, permission.openSettings);

  return (
    <Banner
      message={"Cette liste est partielle\u00a0: Almacoq n’a accès qu’à certains de vos contacts."}
      actionLabel="Choisir d’autres contacts"
      onAction={extendAccess}
      className={className}
    />
  );
}
