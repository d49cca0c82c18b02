import { hideDialog, useDialogStore } from "../stores/dialogStore";
import { Button } from "./Button";
import { DialogFrame } from "./DialogFrame";
import { Typography } from "./Typography";

export function RootDialog() {
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return null;

  function runAction(action) {
    hideDialog();
    action.onPress();
  }

  return (
    <DialogFrame title={dialog.title} onClose={hideDialog}>
      <Typography color="secondaryText" className="pb-3 text-center">
        {dialog.message}
      </Typography>
      {dialog.actions.map((action) => (
        <Button
          key={action.label}
          label={action.label}
          variant={action.variant}
          onPress={() => runAction(action)}
        />
      ))}
      <Button label={dialog.cancelLabel} variant="neutral" onPress={hideDialog} />
    </DialogFrame>
  );
}
