import type { ja } from "./ja";

export const en: typeof ja = {
  title: "Fair play",
  description: "Review unlikely step counts and offensive nicknames, to keep the ranking and the draws fair.",
  search: "Search by nickname",
  searchHint: "The search covers every walker. Several may have the same nickname.",
  lists: "Walkers to show",
  flagged: {
    label: "Flagged",
    hint: "Some people really do walk over 30,000 steps a day, so compare with their usual days. Nobody is excluded automatically.",
    empty: "Nobody is waiting for review",
    emptyHint: "A walker appears here after a day of over 100,000 steps, or three days of over 50,000 in one week.",
  },
  excluded: {
    label: "Excluded",
    hint: "These walkers are out of the ranking, the draws and the overview. Their steps still arrive, and you can readmit them at any time.",
    empty: "Nobody is excluded",
    emptyHint: "Walkers whom you exclude from the flagged list or from a search appear here.",
  },
  joined: "{{tag}} · joined {{date}}",
  optedOut: "Opted out of the ranking",
  sources: { health: "Health data", motion: "Motion sensor" },
  flags: {
    over_daily_limit: { title: "Over the daily limit", detail: "{{steps}} steps on {{date}}, not counted" },
    heavy_week: { title: "Three days over 50,000 in a week", detail: "Up to {{steps}} steps in the week of {{date}}" },
  },
  moreFlags: "and {{number}} more",
  steps: "Steps",
  flaggedDays: "Flagged",
  chart: "Chart: the steps of {{nickname}} by day. The left and right arrow keys choose a day.",
  decisions: {
    dismiss: {
      label: "Dismiss",
      question: "Dismiss the flags of “{{nickname}}”?",
      effect: "The walker leaves this list, and returns if another day is flagged.",
      done: "Dismissed the flags of “{{nickname}}”",
    },
    exclude: {
      label: "Exclude",
      question: "Exclude “{{nickname}}”?",
      effect:
        "The walker leaves the ranking and every draw. If they have won a prize, a reserve moves up. You can readmit them later.",
      done: "Excluded “{{nickname}}”",
    },
    readmit: {
      label: "Readmit",
      question: "Readmit “{{nickname}}”?",
      effect:
        "The walker returns to the ranking with all their steps. A prize won before the exclusion is theirs again, and whoever moved up is a reserve again.",
      done: "Readmitted “{{nickname}}”",
    },
    rename: {
      label: "Reset nickname",
      question: "Reset the nickname “{{nickname}}”?",
      effect:
        "It becomes “Walker” and four digits, and this walker cannot use the old one again. This cannot be undone.",
      done: "The nickname is now “{{nickname}}”",
    },
  },
  problems: { unknown_walker: "This walker has deleted their data." },
};
