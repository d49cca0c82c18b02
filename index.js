import { registerRootComponent } from "expo";
import { App } from "./src/app/App";
import { createDeviceServices } from "./src/app/services/createDeviceServices";

const services = createDeviceServices();

registerRootComponent(function DeviceApp() {
  return <App services={services} />;
});
