import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Text } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { CoreContext } from "../../hooks/useCore";
import { changeSettings } from "../../hooks/useSettings";
import { adSlotFor } from "../../platform/ads";
import { openDeviceCore } from "../../platform/openDeviceCore";
import { InvoiceScreen } from "../../screens/invoices/InvoiceScreen";
import { addInvoice, saveSender } from "../../services/invoices/invoiceChanges";
import { blankInvoice } from "../../services/invoices/invoiceInput";
import { AdBanner } from "./AdBanner";

jest.mock("../../platform/ads", () => ({ adSlotFor: jest.fn() }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const Stack = createNativeStackNavigator();

test("the banner is loaded under the user's consent, and collapses when the next load is refused", async () => {
  adSlotFor.mockImplementation((consent) => ({
    showBanner: async () => (consent === "personalized" ? <Text>Buy socks</Text> : "no ad")
  }));
  await changeSettings({ adConsent: "personalized" });
  render(<AdBanner />);
  expect(await screen.findByText("Buy socks")).toBeTruthy();

  await act(() => changeSettings({ adConsent: "nonPersonalized" }));
  expect(adSlotFor).toHaveBeenLastCalledWith("nonPersonalized");
  expect(screen.toJSON()).toBeNull();
});

test("Share hands over the PDF with no ad, and of two exports only the first is followed by one", async () => {
  const maybeShowInterstitial = jest.fn(async () => "shown");
  adSlotFor.mockReturnValue({ maybeShowInterstitial });
  printToFileAsync.mockImplementation(async () => {
    const cached = new File(Paths.cache, "printed.pdf");
    cached.write(Uint8Array.from([1]));
    return { uri: cached.uri, numberOfPages: 1 };
  });
  const core = openDeviceCore();
  await saveSender(core, { name: "Studio", details: "" });
  const items = [{ desc: "Work", qty: "1", unit: "5" }];
  const id = await addInvoice(core, { ...blankInvoice("2027-01-06"), clientName: "Acme", items }, "USD");
  render(
    <SafeAreaProvider>
      <CoreContext value={core}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Invoice" component={InvoiceScreen} initialParams={{ id }} />
          </Stack.Navigator>
        </NavigationContainer>
      </CoreContext>
    </SafeAreaProvider>
  );
  async function press(label, printsSoFar) {
    fireEvent.press(await screen.findByText(label));
    await waitFor(() => expect(printToFileAsync).toHaveBeenCalledTimes(printsSoFar));
    await waitFor(() => expect(screen.getByText(label)).toBeEnabled());
    await act(() => core.db.read(async () => {}));
  }

  await press("Share", 1);
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/INV-0001\.pdf$/), expect.anything());
  expect(maybeShowInterstitial).not.toHaveBeenCalled();
  await press("Export PDF", 2);
  await press("Export PDF", 3);
  expect(maybeShowInterstitial.mock.calls).toEqual([["invoiceExported"]]);
}, 60_000);
