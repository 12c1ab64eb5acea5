import { defineTexts } from "../define-texts";

export const settings = defineTexts({
  ja: {
    title: "設定",
    profile: "プロフィール",
    nickname: {
      label: "ニックネーム",
      change: "ニックネームを変更",
      hint: "{{max}}文字まで。ランキングに表示されます。",
      nickname_empty: "ニックネームを入力してください。",
      nickname_too_long: "{{max}}文字以内で入力してください。",
      nickname_bad_character: "使えない文字が含まれています。入力し直してください。",
    },
    language: "言語 / Language",
    about: "このアプリについて",
    terms: "著作権・利用規約",
    credits: "地図・書体・アイコン",
    creditsText:
      "地図：{{map}}\n書体：BIZ UDPゴシック、Inter（SIL Open Font License 1.1）\nアイコン：Material Design Icons（Apache License 2.0）\n地図の表示：MapLibre、Protomaps（BSD License）",
    version: "バージョン",
    deletion: {
      action: "データを削除する",
      title: "すべてのデータを\n削除しますか？",
      phone: "このスマートフォンから：歩数、アルバム、あしあと、マイスポット",
      server: "市のサーバーから：ニックネーム、歩数、順位、スタンプ",
      entries: "キャンペーンの応募も取り消され、抽選の対象から外れます。",
      final: "削除したデータは元に戻せません。通信できないときは、次に通信できたときに市のサーバーから削除します。",
      confirm: "すべて削除する",
    },
  },
  en: {
    title: "Settings",
    profile: "Profile",
    nickname: {
      label: "Nickname",
      change: "Change nickname",
      hint: "Up to {{max}} characters. It is shown in the ranking.",
      nickname_empty: "Enter a nickname.",
      nickname_too_long: "Use {{max}} characters or fewer.",
      nickname_bad_character: "This has a character that cannot be used. Type it again.",
    },
    language: "Language / 言語",
    about: "About this app",
    terms: "Copyright and terms",
    credits: "Map, fonts and icons",
    creditsText:
      "Map: {{map}}\nFonts: BIZ UDPGothic and Inter (SIL Open Font License 1.1)\nIcons: Material Design Icons (Apache License 2.0)\nMap drawing: MapLibre and Protomaps (BSD licences)",
    version: "Version",
    deletion: {
      action: "Delete my data",
      title: "Delete all your data?",
      phone: "From this phone: steps, album, footprints and your own spots",
      server: "From the city's server: nickname, steps, ranks and stamps",
      entries: "Your campaign entries are deleted too, and drop out of their draws.",
      final: "This cannot be undone. If you are offline, the city's copy is deleted the next time the app connects.",
      confirm: "Delete everything",
    },
  },
});
