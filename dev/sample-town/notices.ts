import { addDays, instantOfCityDateTime, type Notice } from "@machiayumi/contract";
import type { SampleTown } from "./sample-town.ts";

const paragraphs = (...texts: string[]) => texts.join("\n\n");

export function sampleNotices({ today }: SampleTown): Notice[] {
  const daysAgo = (days: number, time: string) =>
    new Date(instantOfCityDateTime(`${addDays(today, -days)}T${time}`)).toISOString();

  return [
    {
      id: "n1",
      publishedAt: daysAgo(60, "09:00"),
      title: "潮凪市公式ウォーキングアプリ「まちあゆみ」を公開しました",
      titleEn: "Welcome to Machiayumi, Shionagi’s official walking app",
      body: paragraphs(
        "毎日の散歩がもっと楽しくなるアプリ「まちあゆみ」を公開しました。スマートフォンを持って歩くだけで歩数が記録され、歩いた分だけ、まちの名所の写真がアルバムに増えていきます。",
        "最初の1枚は3,000歩で届きます。まずは、いつもより10分多く歩くことから始めてみませんか。",
        "担当：健康づくり課",
      ),
      bodyEn: paragraphs(
        "Machiayumi is here to make your daily walk more rewarding. Carry your phone and it counts your steps, and the further you go, the more views of the town appear in your album.",
        "The first picture is just 3,000 steps away. Why not start by walking ten minutes more than usual?",
        "Health Promotion Division",
      ),
    },
    {
      id: "n2",
      publishedAt: daysAgo(45, "10:00"),
      title: "潮凪市は架空のまちです",
      titleEn: "Shionagi is a fictional town",
      body: paragraphs(
        "潮凪市は、このアプリをお試しいただくために作られた架空のまちです。地図、施設、お店、歴史はすべて創作で、実在の地域や団体とは関係ありません。",
        "キャンペーンの賞品も見本のため、実際には届きません。応募フォームには、本当のお名前やご住所を入力しないでください。",
      ),
      bodyEn: paragraphs(
        "Shionagi was invented so that you can try this app. Its map, facilities, shops and history are all made up, and have no connection with any real place or organisation.",
        "The campaign prizes are samples too, and will not be sent. Please do not put your real name or address in an entry form.",
      ),
    },
    {
      id: "n3",
      publishedAt: daysAgo(21, "14:00"),
      title: "画面を見るときは、立ち止まりましょう",
      titleEn: "Please stop before you look at your phone",
      body: paragraphs(
        "歩きながらのスマートフォン操作は、転倒や衝突の原因になり大変危険です。マップやARを使うときは、通行の妨げにならない場所で立ち止まり、まわりを確かめてください。",
        "歩数は、かばんやポケットに入れたままでも記録されます。夕方以降は、明るい色の服や反射材を身につけてお出かけください。",
        "担当：生活安全課",
      ),
      bodyEn: paragraphs(
        "Using a phone while walking leads to falls and collisions. Before you open the map or AR, stop somewhere out of other people’s way and check your surroundings.",
        "Your steps are counted with the phone in a bag or pocket. After dusk, please wear something bright or reflective.",
        "Community Safety Division",
      ),
    },
    {
      id: "n4",
      publishedAt: daysAgo(11, "11:00"),
      title: "「しおかぜ海辺ウォーク」へのご参加ありがとうございました",
      titleEn: "Thank you for joining the Sea Breeze Walk",
      body: paragraphs(
        "「しおかぜ海辺ウォーク」は終了しました。海辺を歩いてくださった皆さまに、心よりお礼申し上げます。",
        "応募の受付は、終了日の7日後までです。その後に抽選を行い、当選の発表は賞品の発送をもって代えさせていただきます。市が電話で口座番号や暗証番号をお尋ねすることはありません。",
        "担当：健康づくり課",
      ),
      bodyEn: paragraphs(
        "The Sea Breeze Walk has ended. Our warm thanks go to everyone who took to the waterfront.",
        "Entries close seven days after the last day. The draw follows, and winners will hear from us when their prize arrives. The city will never phone to ask for your bank details or PIN.",
        "Health Promotion Division",
      ),
    },
    {
      id: "n5",
      publishedAt: daysAgo(6, "09:00"),
      title: "「近代化遺産スタンプラリー」が始まりました",
      titleEn: "The Industrial Heritage Stamp Rally has begun",
      body: paragraphs(
        "第一竪坑櫓、潮凪岬灯台、旧税関、潮凪川煉瓦橋、旧駅舎の5か所をめぐるスタンプラリーが始まりました。",
        "すべてのスタンプを集め、期間中に50,000歩を歩いて応募された方の中から、抽選で50名様に特産品セットをお贈りします。詳しくは「キャンペーン」の画面をご覧ください。",
        "担当：観光文化課",
      ),
      bodyEn: paragraphs(
        "The rally takes in five sites: the headframe, the lighthouse, the old customs house, the brick bridge and the old station.",
        "Collect every stamp and walk 50,000 steps during the campaign to enter the draw for one of 50 hampers of local specialities. You will find the details on the Campaigns tab.",
        "Tourism and Culture Division",
      ),
    },
    {
      id: "n6",
      publishedAt: daysAgo(3, "15:30"),
      title: "潮凪川の遊歩道にベンチを増やしました",
      titleEn: "New benches on the riverside path",
      body: paragraphs(
        "「途中でひと休みできる場所がほしい」という声にお応えして、潮凪川の遊歩道にベンチを6基設置しました。いずれも、立ち上がりやすいひじ掛け付きです。",
        "脚には、炭鉱鉄道で使われていたレールを再利用しています。煉瓦橋を眺めながらの休憩にご利用ください。",
        "担当：公園緑地課",
      ),
      bodyEn: paragraphs(
        "You asked for more places to rest, so we have put six new benches along the Shionagi River. Each has armrests to make standing up easier.",
        "Their legs are made of rails from the colliery railway. Do take a seat and enjoy the view of the brick bridge.",
        "Parks Division",
      ),
    },
    {
      id: "n7",
      publishedAt: daysAgo(1, "10:00"),
      title: "「はじめてのウォーキング教室」の参加者を募集します",
      titleEn: "Join our walking class for beginners",
      body: paragraphs(
        "ひざに負担の少ない歩き方と靴の選び方を、保健師と理学療法士がお伝えします。お話のあとは、2キロメートルほどを一緒にゆっくり歩きます。",
        "日時：毎週土曜日 午前10時から11時30分まで\n場所：保健センター\n定員：各回20名（参加無料）\n持ち物：飲み物、タオル、歩きやすい靴",
        "お申し込みは、こちらのページからお願いします。\nhttps://example.com/shionagi/walking-class",
        "担当：健康づくり課",
      ),
      bodyEn: paragraphs(
        "A public health nurse and a physiotherapist will show you how to choose shoes and walk in a way that is kind to your knees. Afterwards we take a gentle walk of about two kilometres together.",
        "When: Saturdays, 10:00 to 11:30\nWhere: the Health Centre\nPlaces: 20 a class, free of charge\nBring: a drink, a towel and comfortable shoes",
        "Book your place here:\nhttps://example.com/shionagi/walking-class",
        "Health Promotion Division",
      ),
    },
  ];
}
