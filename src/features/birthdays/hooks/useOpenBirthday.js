import { useNavigation } from "@react-navigation/native";
import { getPersonReference } from "../lib/personReferences";

export function useOpenBirthday() {
  const navigation = useNavigation();
  return (person) =>
    navigation.navigate("BirthdayDetail", { reference: getPersonReference(person) });
}
