import { MAX_YEAR, MIN_YEAR } from "../lib/civilDate";
import { Stepper } from "./Stepper";

export function YearStepper({ year, onChange }) {
  return (
    <Stepper
      value={year}
      min={MIN_YEAR}
      max={MAX_YEAR}
      onChange={onChange}
      previousLabel="Année précédente"
      nextLabel="Année suivante"
    />
  );
}
