import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { showDialog } from "../stores/dialogStore";

/**
 * While `hasChanges`, asks before a form is left by its button, a gesture or Android's back button.
 * `finish()` leaves without asking, after a save.
 */
export function useFormExit(hasChanges) {
  const navigation = useNavigation();
  const [isFinished, setIsFinished] = useState(false);

  usePreventRemove(hasChanges && !isFinished, ({ data }) =>
    showDialog({
      title: "Quitter sans enregistrer\u00a0?",
      message: "Ce que vous avez saisi sera perdu.",
      actions: [
        {
          label: "Quitter",
          variant: "destructive",
          onPress: () => navigation.dispatch(data.action),
        },
      ],
      cancelLabel: "Continuer la saisie",
    }),
  );

  // The guard is lifted by the render that precedes this effect.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return { isFinished, finish: () => setIsFinished(true) };
}
