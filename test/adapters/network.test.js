import NetInfo from "@react-native-community/netinfo";
import { createNetwork } from "../../src/app/services/network";

jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn(), fetch: jest.fn() }));

test("turns off NetInfo's own reachability request", () => {
  createNetwork();
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])("isConnected %s means online: %s", async (isConnected, expected) => {
  NetInfo.fetch.mockResolvedValue({ isConnected, isInternetReachable: false });
  expect(await createNetwork().isOnline()).toBe(expected);
});
