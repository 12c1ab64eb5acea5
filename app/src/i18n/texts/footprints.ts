import { defineTexts } from "../define-texts";

export const footprints = defineTexts({
  ja: {
    toggle: "あしあとを記録する",
    hint: {
      off: "歩き始めるときにオンにしてください。",
      on: "電池を多く使います。歩き終えたら、オフにしてください。",
    },
    invitation: {
      title: "歩いた道が地図に残ります",
      start: "スイッチをオンにして、スマートフォンはポケットやかばんへ。",
      result: "歩き終えたら、歩いた道・距離・時間を振り返れます。",
      private: "記録はこのスマートフォンだけに保存され、市には送られません。",
    },
    battery: {
      title: "電池の減りが早くなります",
      background: "あしあとの記録中は、アプリを閉じている間も位置情報を使います。",
      turnOff: "歩き終えたら、オフにしてください。",
      limit: "オフにし忘れても、6時間で自動的に止まります。",
      always: "画面を消したまま記録するには、位置情報を「常に許可」にしてください。",
      confirm: "記録を始める",
    },
    live: {
      recording: "あしあとを記録中",
      paused: "記録を中断しています",
      since: "{{time}}から",
      elapsed: "経過時間",
      searching: "現在地を確認しています。空の見える場所では、見つかりやすくなります。",
    },
    access: {
      whileOpen: {
        title: "アプリを開いている間だけ記録します",
        message: "画面を消している間も記録するには、スマートフォンの設定で位置情報を「常に許可」にしてください。",
      },
      denied: {
        title: "位置情報の許可が必要です",
        message: "あしあとを記録するには、スマートフォンの設定で位置情報の利用を許可してください。",
      },
      approximate: {
        title: "正確な位置情報が必要です",
        message:
          "おおよその位置では、歩いた道がわかりません。スマートフォンの設定で「正確な位置情報」をオンにしてください。",
      },
      off: {
        title: "位置情報がオフです",
        message: "あしあとを記録するには、スマートフォンの設定で位置情報をオンにしてください。",
      },
    },
    notification: { title: "あしあとを記録しています", body: "歩き終えたら、アプリでオフにしてください。" },
    saved: "記録をオフにしました。\n{{distance}}のあしあとを保存しました。",
    nothingSaved: "現在地を確認できなかったため、あしあとは残りませんでした。",
    interrupted: "あしあとを記録できていません。スマートフォンの空き容量を確かめて、スイッチを入れ直してください。",
    distance: "距離",
    duration: "時間",
    minutes: "{{minutes}}分",
    hoursAndMinutes: "{{hours}}時間{{minutes}}分",
    units: { hour: "時間", minute: "分", second: "秒" },
    timeSpan: "{{from}}〜{{to}}",
    totals: { title: "これまでのあしあと", walks_one: "{{count}}回", walks_other: "{{count}}回" },
    detail: {
      map: "歩いた道の地図",
      speed: "平均の速さ",
      reachedLimit: "開始から6時間たったため、最後に記録した地点で自動的に終了しました。",
      gaps: "線が途切れている区間は、記録できなかったか乗り物で移動したため、距離に含めていません。",
    },
    deletion: {
      action: "このあしあとを削除する",
      title: "あしあとを削除しますか？",
      message: "削除すると、元に戻せません。歩数の記録は変わりません。",
      confirm: "削除する",
    },
  },
  en: {
    toggle: "Record footprints",
    hint: {
      off: "Turn this on as you set off.",
      on: "This drains the battery. Turn it off after your walk.",
    },
    invitation: {
      title: "Keep your walks on the map",
      start: "Turn the switch on, and put your phone in a pocket or bag.",
      result: "Afterwards, look back on your path, distance and time.",
      private: "Walks stay on this phone. They are not sent to the city.",
    },
    battery: {
      title: "This uses more battery",
      background: "While footprints are on, your location is used even when the app is closed.",
      turnOff: "Turn them off after your walk.",
      limit: "If you forget, recording stops by itself after 6 hours.",
      always: "To record with the screen off, allow location all the time.",
      confirm: "Start recording",
    },
    live: {
      recording: "Recording footprints",
      paused: "Footprints are paused",
      since: "Since {{time}}",
      elapsed: "Time so far",
      searching: "Finding your location. It is easier to find under open sky.",
    },
    access: {
      whileOpen: {
        title: "Recording only while the app is open",
        message: "To record with the screen off too, allow location all the time in the phone's settings.",
      },
      denied: {
        title: "Location is not allowed",
        message: "To record footprints, allow this app to use your location in the phone's settings.",
      },
      approximate: {
        title: "Precise location is needed",
        message:
          "An approximate location cannot show which way you walked. Turn on precise location in the phone's settings.",
      },
      off: {
        title: "Location is switched off",
        message: "To record footprints, switch location on in the phone's settings.",
      },
    },
    notification: { title: "Recording your footprints", body: "Turn them off in the app after your walk." },
    saved: "Recording is off. Your walk of {{distance}} is saved.",
    nothingSaved: "Your location was never found, so there was no walk to save.",
    interrupted: "Footprints are not being recorded. Check that the phone has free space, then switch them off and on.",
    distance: "Distance",
    duration: "Time",
    minutes: "{{minutes}} min",
    hoursAndMinutes: "{{hours}} h {{minutes}} min",
    units: { hour: "h", minute: "min", second: "s" },
    timeSpan: "{{from}} – {{to}}",
    totals: { title: "Your walks so far", walks_one: "{{count}} walk", walks_other: "{{count}} walks" },
    detail: {
      map: "Map of your walk",
      speed: "Average speed",
      reachedLimit: "Recording stopped by itself 6 hours after it began. The walk ends at its last recorded point.",
      gaps: "Where the line breaks, nothing was recorded or you were in a vehicle. Those parts add no distance.",
    },
    deletion: {
      action: "Delete this walk",
      title: "Delete this walk?",
      message: "This cannot be undone. Your steps stay as they are.",
      confirm: "Delete",
    },
  },
});
