import { Typography } from "./Typography";

export function FieldError({ message }) {
  if (!message) return null;
  return (
    <Typography
      role="alert"
      aria-live="polite"
      variant="caption"
      color="publicHoliday"
      className="py-2"
    >
      {message}
    </Typography>
  );
}
