import MessageCircle from "lucide-react-native/icons/message-circle";
import { useContactActions } from "../hooks/useContactActions";
import { useIsCompactLayout } from "../hooks/useIsCompactLayout";
import { Chip } from "./Chip";
import { IconButton } from "./IconButton";

/** Opens an SMS to `person`, prefilled with `greeting`. `label` is its accessible name. */
export function WishButton({ person, greeting, label }) {
  const { messageContact } = useContactActions();
  const isCompact = useIsCompactLayout();
  const sendGreeting = () => messageContact(person, greeting);

  if (isCompact) {
    return (
      <IconButton icon={MessageCircle} variant="subtle" label={label} onPress={sendGreeting} />
    );
  }
  return <Chip icon={MessageCircle} label="Souhaiter" aria-label={label} onPress={sendGreeting} />;
}
