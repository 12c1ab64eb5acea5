const ja = {
  receipt: "受付番号",
  enteredAt: "応募日時",
  standing: "状態",
  matches: "ほかの応募と一致する項目",
  position: "抽選順",
  outcome: "結果",
  fields: {
    name: "氏名",
    kana: "フリガナ",
    postalCode: "郵便番号",
    address: "住所",
    phone: "電話番号",
    email: "メールアドレス",
  },
  states: {
    eligible: "抽選対象",
    setAside: "抽選対象外",
    excluded: "除外中の利用者",
    winner: "当選",
    movedUp: "繰り上げ当選",
    reserve: "補欠",
    withdrawn: "取り下げ",
  },
};

const en: typeof ja = {
  receipt: "Receipt",
  enteredAt: "Entered",
  standing: "Status",
  matches: "Shared with another entry",
  position: "Order drawn",
  outcome: "Result",
  fields: {
    name: "Name",
    kana: "Name in kana",
    postalCode: "Postal code",
    address: "Address",
    phone: "Phone number",
    email: "Email address",
  },
  states: {
    eligible: "In the draw",
    setAside: "Left out",
    excluded: "Excluded walker",
    winner: "Winner",
    movedUp: "Winner, moved up",
    reserve: "Reserve",
    withdrawn: "Withdrawn",
  },
};

export const CSV_WORDS = { ja, en };
