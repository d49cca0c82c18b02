import { Typography } from "./Typography";

export function SectionTitle({ children }) {
  return (
    <Typography role="heading" variant="label" color="secondaryText" className="pb-2 pt-5">
      {children}
    </Typography>
  );
}
