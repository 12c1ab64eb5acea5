import type { Refusal, SkippedRow } from "@machiayumi/contract/admin/imports";

// Their English is in the contract, because the commands print it too.

export const refusals: Record<Refusal["reason"], string> = {
  empty_file: "ファイルが空です。正しく保存されているかお確かめください。",
  file_too_large: "ファイルが{{limit}} MBを超えています。分割するか、不要な部分を削除してください。",
  unpacks_too_large: "展開後の大きさが{{limit}} MBを超えています。分割するか、不要な部分を削除してください。",
  damaged_file: "ファイルが壊れているか、途中で切れています（{{value}}）。作成したソフトで保存し直してください。",
  not_a_table: "CSVまたはExcel（.xlsx）の表ではありません。どちらかの形式で保存してください。",
  control_character: "{{at}}行目に見えない制御文字があり、正しく読めません。その行を入力し直してください。",
  old_workbook: "古い形式（.xls）か、パスワード付きのブックです。パスワードなしの .xlsx かCSVで保存してください。",
  unclosed_quote: '{{at}}行目の引用符（"）がセルの末尾で閉じられていません。閉じるか削除してください。',
  too_many_rows: "{{limit}}行を超えています。複数のファイルに分けてください。",
  too_many_columns: "{{at}}行目の列が{{limit}}列を超えています。不要な列を削除してください。",
  too_many_cells: "ブックの範囲が{{limit}}セルを超えています。一覧だけを新しいブックにコピーしてください。",
  unknown_sheet: "「{{value}}」というシートがないか、空です。",
  unknown_column: "{{value}}列目はありません。ファイルを選び直してください。",
  unknown_list: "更新する一覧が見つかりません。ファイルを選び直してください。",
  no_name_column: "名称の列が見つかりません。「ファイルの読み方」で列を選んでください。",
  no_position_columns:
    "緯度・経度の列が見つかりません。列を選ぶか、ファイルに「緯度」「経度」の列を加えてください。住所だけでは登録できません。",
  ambiguous_columns: "当てはまる列が複数あります（{{value}}）。使う列を選んでください。",
  old_datum:
    "「{{value}}」は旧日本測地系のため、約400 mずれます。世界測地系（JGD2011、WGS 84）に変換し、表記も改めてください。",
  no_usable_rows: "名称と位置がそろった行がありません。列の選択と、対象外の行をお確かめください。",
  not_a_route_file: "GPX、KML、KMZ、GeoJSONのいずれでもありません。これらの形式で書き出してください。",
  nested_too_deep: "ファイルの階層が{{limit}}段を超えています。コースの線だけを書き出してください。",
  too_many_lines: "線が{{limit}}本を超えています。コースの線だけを書き出してください。",
  too_many_points: "点が{{limit}}個を超えています。コースの線だけを書き出してください。",
  route_too_detailed: "コースの点が{{limit}}個を超えています。作成したソフトで点を間引いてください。",
  bad_point:
    "{{at}}本目の線の点「{{value}}」を経度・緯度として読めません。世界測地系の度単位で、経度・緯度の順に書き出してください。",
  no_lines: "ファイルに線がありません。点や面ではなく線としてコースを描き、書き出し直してください。",
  unknown_line: "{{at}}本目の線はありません。線は{{limit}}本です。",
  lines_apart: "{{at}}本目の線は、選んだほかの線と端がつながっていません。別のコースとして取り込んでください。",
  unknown_route: "置き換えるコースが見つかりません。削除された可能性があります。",
  route_name_taken: "同じ名前のコースがすでにあります。名前を変えるか、取り込み先でそのコースを選んでください。",
};

export const skipCauses: Record<SkippedRow["cause"], string> = {
  example: "記入例の行です（{{value}}）。",
  no_name: "名称が空欄です。名称を入力してください。",
  no_position: "緯度または経度が空欄です。両方を入力してください。",
  zero_position: "位置が「{{value}}」です。0を正しい値に直してください。",
  unreadable_position: "「{{value}}」を位置として読めません。35.6812, 139.7671 のように入力してください。",
  outside_japan: "「{{value}}」は日本の範囲外です。35.6812, 139.7671 のように度単位で入力してください。",
  too_long: "「{{value}}」が長すぎます。短くしてください。",
  bad_character: "「{{value}}」に制御文字が含まれています。入力し直してください。",
};
