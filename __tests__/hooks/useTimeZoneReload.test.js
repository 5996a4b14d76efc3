import { renderHook, waitFor } from "@testing-library/react-native";
import { getCalendars } from "expo-localization";
import { Provider } from "react-redux";
import { ServicesContext } from "../../context/ServicesContext";
import { useTimeZoneReload } from "../../hooks/useTimeZoneReload";
import { createTimeZoneMonitor } from "../../services/timeZone";
import { createTestRuntime } from "../../test/testRuntime";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

async function renderInZone(timeZone, isReloadSafe) {
  getCalendars.mockReturnValue([{ timeZone: "Europe/Berlin" }]);
  const timeZoneMonitor = { ...createTimeZoneMonitor(), reloadApp: jest.fn() };
  const { services, store } = await createTestRuntime({ services: { timeZoneMonitor } });
  jest.spyOn(store.persistor, "flush");
  getCalendars.mockReturnValue([{ timeZone }]);

  function Providers({ children }) {
    return (
      <ServicesContext value={services}>
        <Provider store={store}>{children}</Provider>
      </ServicesContext>
    );
  }

  renderHook(() => useTimeZoneReload(isReloadSafe), { wrapper: Providers });
  return { flush: store.persistor.flush, reloadApp: timeZoneMonitor.reloadApp };
}

test("a change of zone flushes the state and reloads", async () => {
  const { flush, reloadApp } = await renderInZone("Asia/Tokyo", true);
  await waitFor(() => expect(reloadApp).toHaveBeenCalledTimes(1));
  expect(flush).toHaveBeenCalledTimes(1);
});

test.each([
  ["Europe/Berlin", true],
  ["Asia/Tokyo", false],
])("no reload starts in %s with isReloadSafe %s", async (timeZone, isReloadSafe) => {
  const { flush } = await renderInZone(timeZone, isReloadSafe);
  expect(flush).not.toHaveBeenCalled();
});
