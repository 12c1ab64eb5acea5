import type { PlannedSpot } from "./planned-spot.ts";

export const FACILITIES: PlannedSpot[] = [
  {
    id: "s21",
    name: "潮凪市役所",
    nameEn: "Shionagi City Hall",
    picture: "city-hall",
    at: "-260,-590",
    building: [84, 42],
    description:
      "住民票や国民健康保険などの手続きを受け付けています。開庁時間は、平日の午前8時30分から午後5時15分までです。1階の案内所でウォーキングマップを配布しています。",
    descriptionEn:
      "Come here for residence certificates, health insurance and other city services, on weekdays from 8:30 to 17:15. Paper walking maps are free at the ground-floor desk.",
  },
  {
    id: "s22",
    name: "市立図書館",
    nameEn: "City Library",
    picture: "library",
    at: "-40,-585",
    building: [52, 34],
    description:
      "約25万冊の蔵書があり、郷土資料室では炭鉱の写真や古い地図を閲覧できます。開館時間は午前10時から午後7時までで、月曜日は休館です。",
    descriptionEn:
      "The library holds some 250,000 books, with colliery photographs and old maps in its local history room. It is open from 10:00 to 19:00 and closed on Mondays.",
  },
  {
    id: "s23",
    name: "市民体育館",
    nameEn: "City Gymnasium",
    picture: "gym",
    at: "860,-1000",
    building: [80, 54],
    description:
      "総合運動公園の中にある体育館です。2階には1周200メートルの屋内コースがあり、雨の日や暑い日も歩けます。室内用の靴をお持ちください。",
    descriptionEn:
      "The gymnasium stands in the Sports Park. Its 200-metre indoor track lets you keep walking on wet or hot days. Please bring indoor shoes.",
  },
  {
    id: "s24",
    name: "保健センター",
    nameEn: "Health Centre",
    picture: "health-centre",
    at: "-420,-700",
    building: [54, 32],
    description:
      "健康診査や予防接種のほか、保健師による健康相談を行っています。血圧計と体組成計は、予約なしでご利用いただけます。健康マイレージの窓口は1階です。",
    descriptionEn:
      "The centre offers check-ups, vaccinations and advice from public health nurses. You can measure your blood pressure and body composition without booking. The health mileage desk is on the ground floor.",
  },
  {
    id: "s25",
    name: "市立病院",
    nameEn: "City Hospital",
    picture: "hospital",
    at: "-420,-1325",
    building: [110, 60],
    description:
      "18の診療科がある、地域の中核病院です。外来の受付は、平日の午前8時30分から11時までです。初めて受診する方は、かかりつけ医の紹介状をお持ちください。",
    descriptionEn:
      "The district’s main hospital has 18 departments. Outpatients can register on weekdays from 8:30 to 11:00. For a first visit, please bring a referral from your doctor.",
  },
  {
    id: "s26",
    name: "中央公民館",
    nameEn: "Central Community Centre",
    picture: "community-centre",
    at: "690,260",
    building: [40, 26],
    description:
      "健康体操や料理教室など、さまざまな講座を開いています。毎週水曜日の午前9時には、どなたでも参加できる「歩こう会」が玄関前から出発します。",
    descriptionEn:
      "Classes here range from gentle exercise to cookery. Every Wednesday at 9:00 a walking group sets off from the entrance, and anyone may join.",
  },
  {
    id: "s27",
    name: "こども館",
    nameEn: "Children’s Hall",
    picture: "childrens-hall",
    at: "-420,-700",
    description:
      "保健センターの2階にある、乳幼児から小学生までの遊び場です。木のおもちゃや絵本、授乳室を備えています。子育ての相談も受け付けています。",
    descriptionEn:
      "Upstairs in the Health Centre is a place to play for children from babies to primary age, with wooden toys, picture books and a nursing room. Staff are glad to talk over any parenting worry.",
  },
  {
    id: "s28",
    name: "石炭資料館",
    nameEn: "Coal Museum",
    picture: "coal-museum",
    at: "-150,1270",
    building: [62, 34],
    description:
      "石炭とともに歩んだまちの歴史を、実物の機械と映像で紹介しています。地下の模擬坑道では、採炭の現場を体験できます。月曜日は休館です。",
    descriptionEn:
      "Real machines and old films tell how coal made the town. A replica tunnel in the basement takes you to the coalface. The museum is closed on Mondays.",
  },
  {
    id: "s29",
    name: "文化会館",
    nameEn: "Culture Hall",
    picture: "culture-hall",
    at: "560,-215",
    building: [78, 56],
    description:
      "1,200席の大ホールと、市民ギャラリーのある施設です。ロビーでは、開港当時の港を描いた大きな陶板壁画をご覧いただけます。潮凪駅の東口から歩いて3分です。",
    descriptionEn:
      "The hall has a 1,200-seat auditorium and a gallery for local artists. A large tiled mural in the foyer shows the port as it first opened. It is three minutes’ walk from Shionagi Station’s east exit.",
  },
  {
    id: "s30",
    name: "観光案内所",
    nameEn: "Tourist Information Office",
    picture: "tourist-office",
    at: "262,-120",
    building: [16, 12],
    description:
      "潮凪駅の西口にある案内所です。まち歩きガイドの申し込みや手荷物の一時預かり、ウォーキングポールの貸し出しを行っています。英語でもご案内できます。",
    descriptionEn:
      "At Shionagi Station’s west exit you can book a guided walk, leave your bags and borrow walking poles. English is spoken.",
  },
];
