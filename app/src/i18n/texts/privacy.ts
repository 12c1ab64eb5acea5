import { defineTexts } from "../define-texts";

export const privacy = defineTexts({
  ja: {
    title: "プライバシー",
    health: {
      title: "読み取るのは歩数だけです",
      body: "「{{health}}」とモーションセンサーからは、アプリを入れたあとの歩数だけを読み取ります。何も書き込まず、広告に使ったり販売したりすることもありません。",
    },
    sent: {
      title: "市に送るもの",
      body: "1日ごとの歩数とその取得元、ニックネーム、言語、ランキングへの参加の有無、スタンプ、通知の宛先です。ランキング、キャンペーン、市全体の統計に使います。会員登録はなく、アプリが自動で作る番号で利用者を区別します。",
    },
    shown: {
      title: "ほかの方に見えるもの",
      body: "ランキングのニックネームと歩数だけです。設定で、参加しないことも選べます。極端に多い歩数は、市の担当者が確認することがあります。",
    },
    kept: {
      title: "市に送らないもの",
      body: "あしあと、マイスポット、ARで撮った写真は、市に送りません。チェックインのときだけ現在地を送りますが、その場所にいることの確認に使い、保存はしません。",
    },
    entries: {
      title: "キャンペーンの応募内容",
      body: "お名前やご住所は、抽選と賞品のお届けだけに使い、キャンペーン終了の{{days}}日後に削除します。",
    },
    deletion: {
      title: "いつでも削除できます",
      body: "設定の「データを削除する」で、このスマートフォンと市のサーバーから、ご自身の記録をすべて削除できます。",
    },
  },
  en: {
    title: "Privacy",
    health: {
      title: "Only steps are read",
      body: "From {{health}} and the motion sensor, the app reads only the steps taken since you installed it. It writes nothing there, and your steps are never sold or used for advertising.",
    },
    sent: {
      title: "What the city receives",
      body: "Each day's steps and their source, your nickname, language, ranking choice, stamps and an address for notifications. They are used for the ranking, campaigns and city-wide statistics. There is no account: a number made by your phone tells you apart.",
    },
    shown: {
      title: "What other people see",
      body: "Only your nickname and steps in the ranking, which you can leave in Settings. City staff may look at unusually high counts.",
    },
    kept: {
      title: "What stays on your phone",
      body: "Footprints, your own spots and AR photos are never sent to the city. Your location is sent only when you check in, to confirm that you are there, and it is not stored.",
    },
    entries: {
      title: "Campaign entries",
      body: "Your name and address are used only for the draw and to deliver prizes. They are erased {{days}} days after the campaign ends.",
    },
    deletion: {
      title: "You can delete it all",
      body: "“Delete my data” in Settings removes all your records from this phone and from the city's server.",
    },
  },
});
