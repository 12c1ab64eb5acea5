import { defineTexts } from "../define-texts";

export const scan = defineTexts({
  ja: {
    title: "QRコードを読み取る",
    aim: "立ち止まって、案内板のQRコードを枠の中に写してください。",
    busy: "確認しています。\nそのままお待ちください。",
    torch: "ライト",
    notAppCode: {
      title: "対象外のQRコードです",
      message: "市の案内板やポスターにあるQRコードを写してください。",
    },
    camera: {
      title: "カメラを使います",
      ask: "QRコードを読み取るには、カメラの許可が必要です。映像は保存も送信もしません。",
      allow: "次へ進む",
      deniedTitle: "カメラの許可が必要です",
      denied: "QRコードを読み取るには、スマートフォンの設定でカメラを許可してください。",
      failedTitle: "カメラを起動できませんでした",
      failed: "カメラを使っているほかのアプリを閉じて、もう一度お試しください。",
    },
    stamped: "スタンプを押しました",
    cardComplete: "スタンプがそろいました",
    alreadyStamped: "獲得済みのスタンプです",
    seeCard: "スタンプカードを見る",
    seeCampaign: "キャンペーンを見る",
    offlineHint: "このコードの確認には通信が必要です。",
    tooFar: {
      title: "スポットから離れています",
      message: "いちばん近い「{{spot}}」まで {{distance}} あります。{{radius}} m以内で読み取ってください。",
    },
    notStarted: { title: "まだ始まっていません", message: "「{{campaign}}」は{{date}}に始まります。" },
    ended: { title: "キャンペーンは終了しました", message: "「{{campaign}}」は{{date}}に終了しました。" },
    refusals: {
      position_too_rough: {
        title: "現在地を特定できません",
        message: "空の見える場所で少し待ってから、もう一度お試しください。",
      },
      location_denied: {
        title: "位置情報の許可が必要です",
        message:
          "スポットにいることを確かめるため、スマートフォンの設定で位置情報を許可してください。現在地は保存しません。",
      },
      location_off: {
        title: "位置情報がオフです",
        message: "スポットにいることを確かめるため、スマートフォンの設定で位置情報をオンにしてください。",
      },
      location_approximate: {
        title: "正確な位置情報が必要です",
        message: "スマートフォンの設定で、このアプリの「正確な位置情報」をオンにしてください。",
      },
      needs_no_stamps: {
        title: "チェックインは不要です",
        message: "このキャンペーンは、スタンプを集めなくても参加できます。",
      },
      spot_not_in_campaign: {
        title: "対象のスポットではありません",
        message: "対象のスポットは、キャンペーンの画面でお確かめください。",
      },
      unknown_campaign: {
        title: "キャンペーンが見つかりません",
        message: "公開されていないキャンペーンのコードです。開催中のものは「キャンペーン」でご覧になれます。",
      },
      unknown_spot: {
        title: "スポットが見つかりません",
        message: "公開されていないスポットのコードです。ほかのスポットは「マップ」でご覧になれます。",
      },
    },
  },
  en: {
    title: "Scan a QR code",
    aim: "Stand still, and hold the sign's QR code inside the frame.",
    busy: "Checking. Please stay where you are.",
    torch: "Torch",
    notAppCode: { title: "Not an app code", message: "Try the QR code on one of the city's signs." },
    camera: {
      title: "The camera is needed",
      ask: "Scanning a QR code needs your permission to use the camera. Nothing it sees is saved or sent.",
      allow: "Continue",
      deniedTitle: "The camera is not allowed",
      denied: "To scan QR codes, allow the camera in the phone's settings.",
      failedTitle: "The camera did not start",
      failed: "Close any other app that is using the camera, then try again.",
    },
    stamped: "Stamp collected",
    cardComplete: "Your card is complete",
    alreadyStamped: "You already have this stamp",
    seeCard: "See my stamp card",
    seeCampaign: "See the campaign",
    offlineHint: "Checking this code needs a connection.",
    tooFar: {
      title: "You are too far away",
      message: "The nearest spot, {{spot}}, is {{distance}} away. Scan the code within {{radius}} m of it.",
    },
    notStarted: { title: "Not started yet", message: "{{campaign}} starts on {{date}}." },
    ended: { title: "This campaign has ended", message: "{{campaign}} ended on {{date}}." },
    refusals: {
      position_too_rough: {
        title: "Your location is not precise enough",
        message: "Wait a moment where you can see the sky, then try again.",
      },
      location_denied: {
        title: "Location is not allowed",
        message: "To show that you are at the spot, allow location in the phone's settings. It is never stored.",
      },
      location_off: {
        title: "Location is switched off",
        message: "To show that you are at the spot, turn location on in the phone's settings.",
      },
      location_approximate: {
        title: "Precise location is needed",
        message: "Turn on precise location for this app in the phone's settings.",
      },
      needs_no_stamps: { title: "No check-in is needed", message: "You take part in this campaign without stamps." },
      spot_not_in_campaign: { title: "This spot has no stamp", message: "The campaign's page lists those that do." },
      unknown_campaign: {
        title: "Campaign not found",
        message: "This code's campaign is not published. The Campaigns tab shows what is on.",
      },
      unknown_spot: {
        title: "Spot not found",
        message: "This code's spot is not published. The map shows the others.",
      },
    },
  },
});
