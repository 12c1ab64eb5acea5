import { defineTexts } from "../define-texts";

export const common = defineTexts({
  ja: {
    appName: "まちあゆみ",
    back: "戻る",
    close: "閉じる",
    dismiss: "元の画面に戻る",
    cancel: "キャンセル",
    save: "保存する",
    retry: "もう一度試す",
    loading: "読み込み中",
    openSettings: "設定を開く",
    offline: "通信できません。\nあとでお試しください。",
    notFetched: {
      title: "市からの情報を\nまだ受信していません",
      message: "通信できる場所で、もう一度お試しください。",
    },
    failed: "操作を完了できませんでした。スマートフォンの空き容量を確かめて、もう一度お試しください。",
    stopToLook: "歩きながらの操作は危険です。立ち止まって、まわりを確かめてください。",
    tabs: { Home: "ホーム", Map: "マップ", Ar: "AR", Campaigns: "キャンペーン", Footprints: "あしあと" },
    discard: {
      title: "入力をやめますか？",
      message: "入力した内容は保存されません。",
      confirm: "入力をやめる",
      keep: "入力を続ける",
    },
    crash: {
      title: "画面を表示できませんでした",
      message:
        "これまでの記録はスマートフォンに残っています。続けて起こるときは、スマートフォンの空き容量を確かめてください。",
      restart: "最初の画面に戻る",
    },
  },
  en: {
    appName: "Machiayumi",
    back: "Back",
    close: "Close",
    dismiss: "Return to the screen",
    cancel: "Cancel",
    save: "Save",
    retry: "Try again",
    loading: "Loading",
    openSettings: "Open settings",
    offline: "Offline – try again later",
    notFetched: { title: "Not downloaded yet", message: "Connect to the internet, then try again." },
    failed: "That did not work. Check that the phone has free space, then try again.",
    stopToLook: "Using a phone while walking is dangerous. Stop first, and check your surroundings.",
    tabs: { Home: "Home", Map: "Map", Ar: "AR", Campaigns: "Campaigns", Footprints: "Footprints" },
    discard: {
      title: "Discard what you typed?",
      message: "It will not be saved.",
      confirm: "Discard",
      keep: "Keep editing",
    },
    crash: {
      title: "This screen could not be shown",
      message: "Your records are still on this phone. If it keeps happening, check that the phone has free space.",
      restart: "Back to the start",
    },
  },
});
