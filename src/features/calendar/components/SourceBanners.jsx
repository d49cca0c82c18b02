import { CalendarAccessBanner } from "../../../shared/components/CalendarAccessBanner";
import { ContactsAccessBanner } from "../../../shared/components/ContactsAccessBanner";

/**
 * The Birthdays tab asks for the contacts permission, so only a failed read of them is reported
 * here.
 */
export function SourceBanners({ calendarAccess, contactsAccess, className }) {
  return (
    <>
      <CalendarAccessBanner access={calendarAccess} className={className} />
      {contactsAccess.status === "unavailable" && (
        <ContactsAccessBanner access={contactsAccess} className={className} />
      )}
    </>
  );
}
