import type { ja } from "./ja";

export const en: typeof ja = {
  title: "QR posters",
  description: "Print A4 posters to hang at the spots, in Japanese and English together.",
  kind: "Kind of poster",
  search: "Search by name",
  empty: "Nothing to print yet",
  sheets: "A4 × {{sheets}}",
  print: "Print (A4 × {{sheets}})",
  noStamps: "This campaign has no stamps",
  noStampsHint: "Add stamp spots to the campaign, and each gets a poster.",
  campaign: {
    label: "For stamps",
    hint: "Scanning one gives a stamp. Each of a campaign's spots has its own sheet.",
    emptyHint: "Make a campaign with stamps under Campaigns in the menu.",
    printHint:
      "Print on A4, upright, and hang each sheet at the spot that it names. A stamp is given only near that spot.",
    notPublished: "This campaign is not published. Until it is, scanning gives no stamp.",
  },
  spot: {
    label: "For spots",
    hint: "Scanning one opens the spot's page in the app. It gives no stamp.",
    emptyHint: "Add a spot under Spots in the menu.",
    printHint: "Print on A4, upright. The code keeps working when you edit the spot.",
    notPublished: "This spot is not published. Until it is, scanning opens nothing.",
  },
  sheet: {
    appName: "Machiayumi",
    official: "official walking app",
    campaignLead: "Collect your stamp here",
    spotLead: "Discover this place",
    open: "Open the Machiayumi app",
    tap: "Tap the QR button at the top",
    campaignResult: "Scan to get the stamp",
    spotResult: "Scan to read about the spot",
    getApp: "Search your app store for “Machiayumi”",
    safety: "Stop walking and look around before you use your phone.",
  },
};
