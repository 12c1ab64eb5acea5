import { defineTexts } from "../define-texts";

export const onboarding = defineTexts({
  ja: {
    progress: "全{{total}}ページ中{{step}}ページ目",
    next: "次へ進む",
    welcome: {
      official: "{{city}}公式ウォーキングアプリ",
      safetyTitle: "安全のためのお願い",
      noWalking: "歩きながら画面を見ないでください。",
      stopFirst: "ARやマップは、安全な場所で立ち止まり、まわりを確かめてから使ってください。",
      ownPace: "体調に合わせて、無理なく歩きましょう。",
      agree: "確認して始める",
    },
    nickname: {
      title: "ニックネームを決めましょう",
      body: "ランキングで、ほかの方に表示されます。本名は避けてください。あとから変更できます。",
      hint: "{{max}}文字まで。空欄のときは「{{fallback}}」になります。",
    },
    health: {
      title: "記録された歩数を使います",
      body: "スマートフォンやスマートウォッチが「{{health}}」に記録した歩数を読み取ります。アプリを閉じている間の歩数も数えられます。",
      note: "読み取るのは歩数だけです。ほかの健康データは読み取りません。",
    },
    motion: {
      title: "センサーでも歩数を数えます",
      body: "「{{health}}」に歩数がないときは、スマートフォンの動きを感じ取るモーションセンサーで数えます。",
      note: "歩数を数えるのに、位置情報は使いません。",
    },
    notifications: {
      title: "市からのお知らせが届きます",
      body: "ウォーキング大会やキャンペーンのご案内を、通知でお届けします。",
      note: "通知は、スマートフォンの設定からいつでもオフにできます。",
    },
  },
  en: {
    progress: "Page {{step}} of {{total}}",
    next: "Continue",
    welcome: {
      official: "The official walking app of {{city}}",
      safetyTitle: "Please walk safely",
      noWalking: "Do not look at the screen while walking.",
      stopFirst: "Before using AR or the map, stop somewhere safe and check your surroundings.",
      ownPace: "Walk at a pace that suits how you feel.",
      agree: "I understand",
    },
    nickname: {
      title: "Choose a nickname",
      body: "Other walkers see it in the ranking, so avoid your real name. You can change it later.",
      hint: "Up to {{max}} characters. Left empty, it is “{{fallback}}”.",
    },
    health: {
      title: "Use steps from your health data",
      body: "The app reads the steps that your phone or watch has recorded in {{health}}, including those taken while the app is closed.",
      note: "Only steps are read, and no other health data.",
    },
    motion: {
      title: "Count with the motion sensor too",
      body: "When {{health}} has no steps, the phone's motion sensor counts them.",
      note: "Counting steps does not use your location.",
    },
    notifications: {
      title: "Get notices from the city",
      body: "Hear about walking events and campaigns through notifications.",
      note: "You can turn them off in the phone's settings at any time.",
    },
  },
});
