import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import { Typography } from "../../src/shared/components/Typography";

/** Stands in for react-native-webview: it shows the address and makes no request. */
export function FakeWebView({ source, onLoadProgress }) {
  const reportCompletion = useEffectEvent(() => onLoadProgress({ nativeEvent: { progress: 1 } }));
  useEffect(() => {
    reportCompletion();
  }, []);

  return (
    <View
      testID="web-view"
      className="flex-1 items-center justify-center gap-2 bg-groupedBackground p-8"
    >
      <Typography variant="rowTitle">Sur un téléphone, cette page s’affiche ici</Typography>
      <Typography color="secondaryText" className="max-w-full text-center">
        {decodeURI(source.uri)}
      </Typography>
    </View>
  );
}
