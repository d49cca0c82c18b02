import NetInfo from "@react-native-community/netinfo";
import { callDevice } from "../../shared/lib/serviceError";

export function createNetwork() {
  // By default NetInfo polls a third-party host on iOS. This must precede any other NetInfo call.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // isConnected is null while unknown, and isInternetReachable is meaningless without the poll.
    isOnline: () =>
      callDevice("network.isOnline", async () => (await NetInfo.fetch()).isConnected !== false),
  };
}
