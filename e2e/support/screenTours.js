// A tour visits a group of screens and sheets, and calls `checkScreen(name)` on each.
const now = "2027-02-05T10:00";
const journey = { dayIndex: 33, graceAllowance: 3, unfinishedDayIndexes: [11], challengeCount: 2 };

function createVisitor(app, checkScreen) {
  return async function visitScreen(headingName, buttonName) {
    if (buttonName) await app.getButton(buttonName).last().click();
    await app.getHeading(headingName).last().waitFor();
    await checkScreen(String(headingName));
  };
}

async function tourSetup(app, checkScreen) {
  const visitScreen = createVisitor(app, checkScreen);
  await app.openApp({ now });
  await visitScreen("Cairnlight");
  await visitScreen("Enter a recovery code", "Recovery code");
  await app.pressButton("Close");
  await visitScreen(/each day\?/, "Start my challenge");
  await app.pressButton("Classic five");
  await checkScreen("Guide with missions");
  await visitScreen("Edit mission", /^Read 10 pages/);
  await app.pressButton("Close");
  await visitScreen("When life happens", "Next");
  await visitScreen("Where will you walk?", "Continue with Grace");
  await app.page.goto("/no/such/page");
  await visitScreen("This path isn’t on the map");
}

async function tourToday(app, checkScreen) {
  const visitScreen = createVisitor(app, checkScreen);
  await app.openApp({ now, journey });
  await app.getMission("Eat the way I planned").check();
  await visitScreen("Day 33 of 75");
  await visitScreen("Read ten pages", "Log an amount: Read ten pages");
  await app.pressButton("Close");
  await app.setClock("2027-02-06T21:00");
  await visitScreen("Yesterday is forgiven");
  await visitScreen("Did you do these?", "I did these yesterday");
  await app.pressButton("Yes, count yesterday");
  await app.callDevApi("loadJourney", { dayIndex: 75 });
  await app.tickAllMissions();
  await visitScreen("The light is yours");
  await visitScreen("You walked all the way", "Stay a while");
  await app.page.goto("/log");
  await visitScreen("Nothing left to tick");
}

async function tourTrail(app, checkScreen) {
  const visitScreen = createVisitor(app, checkScreen);
  await app.openApp({ now, journey });
  await app.openTab("Trail");
  await visitScreen("Your trail");
  await app.openDay(11);
  await visitScreen("Day 11");
  await app.pressButton("Add a note");
  await checkScreen("Note editor");
  await app.page.getByRole("textbox", { name: "Note" }).fill("Cold and bright");
  await app.pressButton("Close");
  await checkScreen("Discard prompt");
  await app.pressButton("Discard");
  await app.pressButton("Close");
  await visitScreen("Take a rest", "Rest");
  await app.pressButton("Back");
  await visitScreen("Earlier challenges", "Progress");
  await app.pressButton(/Began 21 October/);
  await visitScreen("Walk 1", /^Walk 1/);
}

async function tourMedia(app, checkScreen) {
  const visitScreen = createVisitor(app, checkScreen);
  await app.openApp({ now, journey });
  await app.openTab("Media");
  await visitScreen("Media");
  await app.callDevApi("addSampleMedia", 4);
  await app.getButton(/^Then and now/).waitFor();
  await checkScreen("Media timeline");
  await visitScreen("Then and now", /^Then and now/);
  await app.pressButton("Back");
  await visitScreen("Flip-book", /^Flip-book/);
  await app.pressButton("Back");
  await visitScreen("Day 1", /^Photo, Day 1,/);
  await visitScreen("Delete this photo?", "Delete photo");
  await app.pressButton("Keep it");
  await app.pressButton("Back");
  await visitScreen(/^The camera/, "Add a photo or clip");
  await app.pressButton("Back");
  await visitScreen("Choose a challenge", /Choose a challenge$/);
  await app.pressButton("Close");
  await app.openTab("Postcards");
  await app.getButton(/^Share/).waitFor();
  await visitScreen("Postcards");
}

const SETTINGS_PAGES = [
  ["Rename", /^Name/, "Close"],
  ["Missions", /^Missions/, "Back"],
  ["Scene", /^Scene/, "Back"],
  ["Reminders", /^Reminders/, "Back"],
  ["Health", /^Health/, "Back"],
  ["Cloud copy", /^Cloud copy/, "Back"],
  ["Export and import", /^Export/, "Back"],
  ["Walk the whole way", /^Plan/, "Close"],
  [/feedback/i, /^Send feedback/, "Back"],
  ["Privacy", /^Privacy/, "Back"],
  ["Terms", /^Terms/, "Back"],
  ["End this challenge?", "End challenge", "Close"],
];

async function tourSettings(app, checkScreen) {
  const visitScreen = createVisitor(app, checkScreen);
  await app.openApp({ now, journey });
  await app.openTab("Settings");
  await visitScreen("Settings");
  for (const [headingName, openButtonName, closeButtonName] of SETTINGS_PAGES) {
    await visitScreen(headingName, openButtonName);
    await app.pressButton(closeButtonName);
  }
  await visitScreen("Your real sky", /^Real sky/);
  await app.page.getByRole("radio", { name: /^A city/ }).click();
  await app.page.getByRole("textbox").fill("springfield");
  await app.getButton(/Illinois/).waitFor();
  await visitScreen("Choose a city");
}

export const SCREEN_TOURS = {
  "set-up": tourSetup,
  Today: tourToday,
  Trail: tourTrail,
  Media: tourMedia,
  Settings: tourSettings,
};
