import { Button } from "../../../shared/components/Button";
import { useExportRemoval } from "../hooks/useExportRemoval";
import { RemovalSheet } from "./RemovalSheet";

export function RemoveExportsButton({ exportedScopes }) {
  const removal = useExportRemoval();
  return (
    <>
      {exportedScopes.length > 0 && (
        <Button
          label="Retirer du calendrier"
          variant="destructiveText"
          onPress={() => removal.confirmRemoval(exportedScopes)}
        />
      )}
      <RemovalSheet removal={removal} />
    </>
  );
}
