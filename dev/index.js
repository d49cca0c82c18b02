import { registerRootComponent } from "expo";
import { useFonts } from "expo-font";
import { App } from "../src/app/App";
import "./preview.css";
import { createPreviewServices } from "./scenarios";

// A phone build embeds the fonts; a browser has to load them.
const FONTS = {
  "PretendardStd-Regular": require("../assets/fonts/PretendardStd-Regular.otf"),
  "PretendardStd-Medium": require("../assets/fonts/PretendardStd-Medium.otf"),
  "PretendardStd-SemiBold": require("../assets/fonts/PretendardStd-SemiBold.otf"),
  "PretendardStd-Bold": require("../assets/fonts/PretendardStd-Bold.otf"),
};

const services = createPreviewServices(new URLSearchParams(window.location.search));

// Screenshot scripts and the browser console change the fake device through this handle.
window.fakeServices = services;

registerRootComponent(function PreviewApp() {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  if (fontError) throw fontError;
  return areFontsLoaded ? <App services={services} /> : null;
});
