import { tidyLine } from "@machiayumi/contract";
import { REQUIRED_COLUMNS, SPOT_COLUMNS, type SpotColumn } from "@machiayumi/contract/admin/imports";

const LONGEST_LABEL = 80;
const BRACKETED_NOTE = /[([【〔<〈《][^)\]】〕>〉》]*[)\]】〕>〉》]|※.+/g;
const DATUM_NOTE = /(世界|日本|東京|旧)測地系\d*|wgs\d*|jgd\d*|(10|十)進(数|法|度)?/g;
const ENGLISH = /英語(表記|版)?|英文|英字|英(?=名)|\(英\)|english|(?<![a-z])eng?(?![a-z])/g;
const READING_OR_OTHER_LANGUAGE = /カナ|かな|ガナ|がな|よみ|ヨミ|読み|ローマ字|kana|中国語|韓国語|簡体|繁体|通称|略称/;
const NAMES_SOMETHING_ELSE =
  /都道府県|県名|市名|区名|町名|村名|字名|団体|自治体|建物|氏名|担当|所管|課名|部署|管理者|所有者|代表者|法人|分類|種別|区分|カテゴリ|地域|エリア|項目|ファイル|画像|file|city|prefecture|owner|category/;

// In each list, an earlier pattern is a surer sign than a later one.
const NAME = [
  /^(名称|名前|名|name|スポット名称?|spotname)$/,
  /^((施設|店舗|店|公園|文化財|観光地|館)の?名称?|屋号|(facility|place|shop|store|site)name)$/,
  /(名称|名|name)$/,
  /^(施設|店舗|スポット|場所|(ページ)?タイトル|title|facility|place|spot)$/,
];
const DESCRIPTION = [/^(説明文?|description|desc)$/, /(説明|紹介|解説)文?$/, /概要$|^(内容|詳細|summary|details?)$/];
const BOTH_NUMBERS =
  /^(緯度経度|経度緯度|経緯度|(位置)?座標|位置情報|latlo?ng?|lo?ng?lat|latitudelongitude|coordinates?|geometry|wkt)$/;

const PATTERNS: Record<SpotColumn, RegExp[]> = {
  name: NAME,
  nameEn: NAME,
  description: DESCRIPTION,
  descriptionEn: DESCRIPTION,
  lat: [/^(緯度|北緯|lat|latitude)$/, BOTH_NUMBERS, /緯度|latitude/, /^(y|y座標|座標y)$/],
  lng: [/^(経度|東経|lng|lon|long|longitude)$/, BOTH_NUMBERS, /経度|longitude/, /^(x|x座標|座標x)$/],
  address: [/^(所在地連結表記|住所|所在地|address)$/, /(住所|所在地|住所表記)$/],
  rowId: [
    /^id$/,
    /^(no|#|番号|連番|通し番号|項番)$/,
    /^(施設|店舗|スポット|管理|整理|登録|spot|facility)(id|no|番号|コード)$/,
  ],
};

/** The fields that a column name could mean. A lower rank is a surer match. */
export function meaningsOf(label: string): { field: SpotColumn; rank: number }[] {
  if (label === "" || label.length > LONGEST_LABEL) return [];
  const words = tidyLine(label)
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .toLowerCase();
  if (READING_OR_OTHER_LANGUAGE.test(words)) return [];

  const withoutLanguage = words.replace(ENGLISH, "");
  const isEnglish = withoutLanguage !== words;
  const stem = withoutLanguage
    .replace(BRACKETED_NOTE, "")
    .replace(/[^\p{L}\p{N}#]|日本語/gu, "")
    .replace(DATUM_NOTE, "");
  if (NAMES_SOMETHING_ELSE.test(stem)) return [];

  return SPOT_COLUMNS.filter((field) => field.endsWith("En") === isEnglish)
    .map((field) => ({ field, rank: PATTERNS[field].findIndex((pattern) => pattern.test(stem)) }))
    .filter(({ rank }) => rank >= 0);
}

/** How much a row looks like column names. One required column outweighs all the optional ones. */
export function headerScore(labels: string[]): number {
  const fields = new Set(labels.flatMap(meaningsOf).map(({ field }) => field));
  return fields.size + REQUIRED_COLUMNS.filter((field) => fields.has(field)).length * SPOT_COLUMNS.length;
}

/** With a year after it, 日本測地系 names today's datum. */
export function isOldDatum(label: string): boolean {
  return /日本測地系(?!\W*(jgd)?20)|旧測地系|東京測地系|tokyo ?datum/i.test(tidyLine(label));
}
