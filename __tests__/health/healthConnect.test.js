import * as healthConnect from "react-native-health-connect";
import { health } from "../../services/health.android";

jest.mock("react-native-health-connect", () => ({
  SdkAvailabilityStatus: jest.requireActual("react-native-health-connect").SdkAvailabilityStatus,
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const RANGE = { startDate: new Date("2027-01-11T23:00Z"), endDate: new Date("2027-01-12T23:00Z") };
const ALL_PERMISSIONS = ["ExerciseSession", "Hydration", "MindfulnessSession"].map(
  (recordType) => ({
    accessType: "read",
    recordType,
  }),
);

// The native module formats times with java.time.Instant, which omits zero milliseconds.
function createRecord(id, fields) {
  return {
    startTime: "2027-01-12T06:00:00Z",
    endTime: "2027-01-12T06:45:00Z",
    metadata: { id, dataOrigin: "com.example.tracker" },
    ...fields,
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  healthConnect.getSdkStatus.mockResolvedValue(3);
  healthConnect.getGrantedPermissions.mockResolvedValue(ALL_PERMISSIONS);
});

test.each([
  [1, "unavailable"],
  [2, "updateRequired"],
  [3, "readable"],
])("SDK status %i is %s", async (status, expectedAccess) => {
  healthConnect.getSdkStatus.mockResolvedValue(status);
  expect(await health.getAccess()).toBe(expectedAccess);
});

test("no granted permission is notGranted", async () => {
  healthConnect.getGrantedPermissions.mockResolvedValue([]);
  expect(await health.getAccess()).toBe("notGranted");
});

test("only read access is requested", async () => {
  await health.requestAccess();
  expect(healthConnect.requestPermission).toHaveBeenCalledWith(ALL_PERMISSIONS);
});

test("nothing is requested without Health Connect", async () => {
  healthConnect.getSdkStatus.mockResolvedValue(1);
  await health.requestAccess();
  expect(healthConnect.initialize).not.toHaveBeenCalled();
});

test("a session's minutes come from its times", async () => {
  healthConnect.readRecords.mockResolvedValue({ records: [createRecord("run")], pageToken: null });
  expect(await health.readSamples("workout", RANGE)).toMatchObject([
    { ref: "run", type: "workout", value: 45, origin: "com.example.tracker" },
  ]);
});

test.each([null, ""])("paging continues until the token is %j", async (lastToken) => {
  const volume = { inLiters: 0.25, inMilliliters: 250, inFluidOuncesUs: 8.45 };
  const records = Array.from({ length: 1001 }, (_, index) =>
    createRecord(`sip-${index}`, { volume }),
  );
  healthConnect.readRecords.mockImplementation(async (recordType, { pageToken }) =>
    pageToken === "second"
      ? { records: records.slice(1000), pageToken: lastToken }
      : { records: records.slice(0, 1000), pageToken: "second" },
  );

  const samples = await health.readSamples("water", RANGE);

  expect(samples.map(({ value }) => value)).toEqual(Array(1001).fill(250));
});

test("a type without permission is not queried", async () => {
  healthConnect.getGrantedPermissions.mockResolvedValue(ALL_PERMISSIONS.slice(0, 2));
  expect(await health.readSamples("mindful", RANGE)).toEqual([]);
  expect(healthConnect.readRecords).not.toHaveBeenCalled();
});
