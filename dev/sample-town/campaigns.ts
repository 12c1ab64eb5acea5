import { addDays, type Campaign } from "@machiayumi/contract";
import type { SampleTown } from "./sample-town.ts";

/** Two that are running, one to come and one that has ended. */
export function sampleCampaigns({ today, picture }: SampleTown): Campaign[] {
  return [
    {
      id: "c1",
      title: "近代化遺産スタンプラリー",
      titleEn: "Industrial Heritage Stamp Rally",
      description:
        "石炭が竪坑から海へ運ばれた道のりを、歩いてたどりませんか。5か所の案内板にあるQRコードを読み取ってスタンプを集め、期間中に50,000歩を歩くと応募できます。回る順番は自由です。何日かに分けて、ご自分のペースでお楽しみください。",
      descriptionEn:
        "Follow the coal on foot from the pithead to the sea. To enter, scan the QR code on the signboard at each of five sites and walk 50,000 steps during the campaign. Visit them in any order, over as many days as you like.",
      prize: "潮凪の特産品セット（抽選で50名様）",
      prizeEn: "A hamper of Shionagi specialities (50 winners, by draw)",
      imageUrl: picture("campaign-heritage"),
      startsAt: addDays(today, -6),
      endsAt: addDays(today, 24),
      requiredSteps: 50_000,
      requiredCheckins: ["s10", "s9", "s2", "s1", "s3"],
      entryFormFields: ["name", "kana", "postalCode", "address", "phone"],
    },
    {
      id: "c2",
      title: "はじめの3万歩チャレンジ",
      titleEn: "First 30,000 Steps Challenge",
      description:
        "歩く習慣を、ここから始めましょう。2週間で合計30,000歩、1日あたり20分ほどの散歩で届く目標です。歩く場所は問いません。買い物や通勤の歩数も数えます。",
      descriptionEn:
        "Start a walking habit here. The goal is 30,000 steps in two weeks, or a stroll of about 20 minutes a day. Walk wherever you like: trips to the shops and to work count too.",
      prize: "協力店で使える電子商品券500円分（抽選で200名様）",
      prizeEn: "A ¥500 e-voucher for partner shops (200 winners, by draw)",
      imageUrl: picture("campaign-steps"),
      startsAt: addDays(today, -3),
      endsAt: addDays(today, 10),
      requiredSteps: 30_000,
      requiredCheckins: [],
      entryFormFields: ["name", "email", "お気に入りの散歩道 / Your favourite walk"],
    },
    {
      id: "c3",
      title: "まちのお店 よりみちラリー",
      titleEn: "Local Shops Stamp Rally",
      description:
        "パンの焼ける香り、いれたてのコーヒー、季節の和菓子に花。散歩の途中で、健康マイレージ協力店に寄り道しませんか。4つのお店の店先でQRコードを読み取ると応募できます。お買い物をしなくても参加できます。",
      descriptionEn:
        "Warm bread, fresh coffee, seasonal sweets and flowers: make a detour to the health mileage partner shops. To enter, scan the QR code at the door of all four. No purchase is needed.",
      prize: "協力店のおやつ詰め合わせと藍染めの手ぬぐい（抽選で30名様）",
      prizeEn: "A box of local treats and an indigo-dyed hand towel (30 winners, by draw)",
      imageUrl: picture("campaign-shops"),
      startsAt: addDays(today, 14),
      endsAt: addDays(today, 44),
      requiredCheckins: ["s31", "s32", "s33", "s39"],
      entryFormFields: ["name", "postalCode", "address", "phone"],
    },
    {
      id: "c4",
      title: "しおかぜ海辺ウォーク",
      titleEn: "Sea Breeze Walk",
      description:
        "潮の香りを楽しみながら、海沿いを歩きましょう。夕凪海岸とみなと緑地でスタンプを集め、期間中に40,000歩を歩くと応募できます。海辺は日かげが少ないため、帽子と飲み物をお持ちください。",
      descriptionEn:
        "Take the salt air along the waterfront. To enter, collect the stamps at the beach and the harbour green and walk 40,000 steps during the campaign. There is little shade by the sea, so bring a hat and something to drink.",
      prize: "潮凪産 焼きのりの詰め合わせ（抽選で20名様）",
      prizeEn: "A gift box of Shionagi roasted nori (20 winners, by draw)",
      imageUrl: picture("campaign-seaside"),
      startsAt: addDays(today, -42),
      endsAt: addDays(today, -12),
      requiredSteps: 40_000,
      requiredCheckins: ["s13", "s20"],
      entryFormFields: ["name", "kana", "postalCode", "address", "phone"],
    },
  ];
}
