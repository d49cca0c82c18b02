import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Banner } from "./Banner";

export function ErrorBanner({ onRetry, ...bannerProps }) {
  return (
    <Banner
      icon={TriangleAlert}
      tone="publicHoliday"
      actionLabel={onRetry && "Réessayer"}
      onAction={onRetry}
      {...bannerProps}
    />
  );
}
