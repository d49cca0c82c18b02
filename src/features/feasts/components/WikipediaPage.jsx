import { useState } from "react";
import { View } from "react-native";
import { Banner } from "../../../shared/components/Banner";
import { ProgressBar } from "../../../shared/components/ProgressBar";
import { useIsOverdue } from "../../../shared/hooks/useIsOverdue";
import { useServices } from "../../../shared/hooks/useServices";
import { showToast } from "../../../shared/stores/toastStore";
import { isWikipediaUrl } from "../lib/wikipedia";

// A URL outside the whitelist would open in another app without reaching our own check.
const ALL_ORIGINS = ["*"];

function allowRequest({ url, isTopFrame }) {
  if (isWikipediaUrl(url)) return true;
  if (isTopFrame !== false) showToast("Seules les pages de Wikipédia s’ouvrent ici.");
  return false;
}

export function WikipediaPage({ url, onFailure, onReload }) {
  const { WebView } = useServices();
  const [progress, setProgress] = useState(0);
  const isOverdue = useIsOverdue(progress < 1);

  // Android lets a navigation through when JavaScript answers late, so each one is checked again.
  function verifyNavigation(navigationState) {
    if (navigationState.url !== "about:blank" && !isWikipediaUrl(navigationState.url)) onReload();
  }

  return (
    <View className="flex-1">
      {isOverdue && (
        <Banner
          message="La page met du temps à s’afficher."
          actionLabel="Réessayer"
          onAction={onReload}
          className="mx-5 mb-2"
        />
      )}
      <View className="h-2 px-5">
        {progress < 1 && <ProgressBar ratio={progress} label="Chargement de la page" />}
      </View>
      <WebView
        source={{ uri: url }}
        incognito
        allowsBackForwardNavigationGestures
        originWhitelist={ALL_ORIGINS}
        setSupportMultipleWindows={false}
        onShouldStartLoadWithRequest={allowRequest}
        onNavigationStateChange={verifyNavigation}
        onLoadProgress={({ nativeEvent }) => setProgress(nativeEvent.progress)}
        onError={onFailure}
        onHttpError={onFailure}
        onContentProcessDidTerminate={onFailure}
        onRenderProcessGone={onFailure}
        renderError={() => <View />}
      />
    </View>
  );
}
