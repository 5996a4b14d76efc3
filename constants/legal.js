export const PRIVACY_SECTIONS = [
  {
    title: "What stays on your phone",
    text: "Your missions, ticks, notes, guide answers, photos and clips are kept in the app’s private storage. They stay out of your gallery and out of your phone’s own cloud backup. There is no account, no advertising and no analytics.",
  },
  {
    title: "Your voice",
    text: "Speech is turned into text on the phone. Where that isn’t possible, the guide asks you to type. The guide’s audio is never stored or sent.",
  },
  {
    title: "Widgets, shortcuts and reminders",
    text: "To show them, Cairnlight hands your phone the names of your missions and today’s ticks. They can appear on your home and lock screens, and an iPhone may include the widget’s list in its backup. What you say to Siri or Google Assistant is handled by Apple or Google.",
  },
  {
    title: "Health",
    text: "If you switch it on, Cairnlight reads workouts, water and mindful minutes from today and yesterday to suggest them against your missions. It never writes to your health store. Health readings never leave the phone and are in no copy or export; only the tick that you confirm is.",
  },
  {
    title: "Weather",
    text: "If you choose your real sky, your position or city is rounded to about a kilometre and sent to Cairnlight’s server once an hour while the app is open, and when you change the place. The server passes it to a public forecast service, with nothing that identifies you, and keeps that forecast for about a day. City search happens on the phone.",
  },
  {
    title: "The cloud copy",
    text: "It is off until you switch it on. Your journey, its name and your media are encrypted on the phone with a key that the server never receives. The server can see their size, when they were saved, and the copy’s day number and date. The key’s secret is your recovery code, and your phone’s own account may carry it to your next phone. Switching the copy off deletes it.",
  },
  {
    title: "Feedback",
    text: "Only what you write is sent, with the diagnostics shown on that screen if you choose to include them.",
  },
  {
    title: "Purchases",
    text: "Your app store handles payment. Cairnlight learns only which plan you have and when it ends.",
  },
  {
    title: "Sharing and exports",
    text: "A postcard or export goes only where you send it. Exports are not encrypted, so keep them somewhere private.",
  },
  {
    title: "Your network address",
    text: "Like any server, Cairnlight’s sees the network address of a request. It uses it to limit abuse.",
  },
];

export const TERMS_SECTIONS = [
  {
    title: "Free days and plans",
    text: "Where plans are offered, the seven calendar days from the start of your first challenge are free. After that, ticking needs a plan. Without one, your trail waits, and you can still see, export and back up everything.",
  },
  {
    title: "Subscriptions",
    text: "A subscription is charged to your app store account and renews at the price shown unless you cancel it there at least a day before the period ends. Refunds follow your app store’s rules.",
  },
  {
    title: "The one-time pass",
    text: "A pass covers the challenge it was bought for, through any fresh starts, until that challenge is completed or ended. It never renews.",
  },
  {
    title: "Look after yourself",
    text: "Cairnlight is not medical advice, and its presets don’t suit everyone. Talk to a clinician before a big change to exercise, diet or how much water you drink, and rest when your body asks.",
  },
  {
    title: "What you make is yours",
    text: "Your words, photos and clips belong to you. Nobody can open a cloud copy without its recovery code, including us, so keep the code safe.",
  },
  {
    title: "Credits",
    text: "City data is adapted from GeoNames (geonames.org), CC BY 4.0. Fraunces and Inter are used under the SIL Open Font License, and Lucide icons under the ISC licence.",
  },
];
