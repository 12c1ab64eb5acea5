export const ja = {
  title: "利用者の確認",
  description: "ランキングと抽選を公平に保つため、不自然な歩数や不適切なニックネームを確認します。",
  search: "ニックネームで検索",
  searchHint: "すべての利用者から検索しています。同じニックネームの方が複数いることがあります。",
  lists: "表示する利用者",
  flagged: {
    label: "確認待ち",
    hint: "毎日3万歩以上歩く方も実際にいます。ふだんの歩数と見比べて判断してください。自動で除外されることはありません。",
    empty: "確認待ちの利用者はいません",
    emptyHint: "1日10万歩を超える記録や、5万歩を超える日が週に3日ある記録が届くと、ここに表示されます。",
  },
  excluded: {
    label: "除外中",
    hint: "ランキング・抽選・概況の集計から外れている方です。歩数は引き続き記録され、いつでも解除できます。",
    empty: "除外中の利用者はいません",
    emptyHint: "「確認待ち」の一覧や検索結果から除外した方が、ここに表示されます。",
  },
  joined: "{{tag}}・{{date}}に登録",
  optedOut: "ランキング不参加",
  sources: { health: "ヘルスケアで計測", motion: "モーションセンサーで計測" },
  flags: {
    over_daily_limit: { title: "1日の上限を超える歩数", detail: "{{date}}に{{steps}}歩（集計対象外）" },
    heavy_week: { title: "5万歩を超える日が週に3日以上", detail: "{{date}}からの週、最多で{{steps}}歩" },
  },
  moreFlags: "ほか{{number}}件",
  steps: "歩数",
  flaggedDays: "確認の対象",
  chart: "「{{nickname}}」の日別の歩数のグラフ。左右の矢印キーで日を選べます。",
  decisions: {
    dismiss: {
      label: "問題なしにする",
      question: "「{{nickname}}」の記録を問題なしにしますか？",
      effect: "確認待ちの一覧から外します。別の日に該当する記録が届くと、再び表示されます。",
      done: "「{{nickname}}」の記録を問題なしにしました",
    },
    exclude: {
      label: "除外する",
      question: "「{{nickname}}」を除外しますか？",
      effect:
        "ランキングと抽選の対象から外します。すでに当選している場合は、補欠が繰り上がります。あとから解除できます。",
      done: "「{{nickname}}」を除外しました",
    },
    readmit: {
      label: "除外を解除する",
      question: "「{{nickname}}」の除外を解除しますか？",
      effect:
        "除外中の歩数も含めてランキングに戻ります。除外の前に当選していた場合は当選も元に戻り、繰り上がった方は補欠に戻ります。",
      done: "「{{nickname}}」の除外を解除しました",
    },
    rename: {
      label: "ニックネームを初期化",
      question: "ニックネーム「{{nickname}}」を初期化しますか？",
      effect: "「Walker」と4桁の数字に変わり、この方は同じニックネームを使えなくなります。元には戻せません。",
      done: "ニックネームを「{{nickname}}」に変更しました",
    },
  },
  problems: { unknown_walker: "この利用者は、すでにデータを削除しています。" },
};
