import { View } from "react-native";
import { useIsOverdue } from "../hooks/useIsOverdue";
import { Banner } from "./Banner";

const TITLE_WIDTHS = ["w-40", "w-32", "w-44", "w-36", "w-28"];

/** Placeholder rows. When loading drags on, a banner offers `onRetry`. */
export function ListSkeleton({ onRetry }) {
  const isOverdue = useIsOverdue(true);
  return (
    <View className="px-5">
      {isOverdue && (
        <Banner
          message="Le chargement prend plus de temps que prévu."
          actionLabel="Réessayer"
          onAction={onRetry}
        />
      )}
      <View accessible role="progressbar" aria-label="Chargement">
        {TITLE_WIDTHS.map((widthClass) => (
          <View key={widthClass} className="h-[60px] flex-row items-center gap-3">
            <View className="h-11 w-11 rounded-full bg-border" />
            <View className="gap-2">
              <View className={`h-3.5 rounded-full bg-border ${widthClass}`} />
              <View className="h-3 w-24 rounded-full bg-border/60" />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}
