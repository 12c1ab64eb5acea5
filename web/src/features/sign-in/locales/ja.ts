export const ja = {
  title: "管理画面にログイン",
  tagline: "歩いて、まちに出会う。",
  introduction: "スポットやお知らせの公開から、キャンペーンの抽選まで。市のウォーキングアプリをここから運営します。",
  email: "メールアドレス",
  password: "パスワード",
  submit: "ログイン",
  forgotten: "パスワードを忘れたときは、ほかの編集者に再設定を依頼してください。",
  expired: "もう一度ログインしてください",
  expiredHint: "ログインの有効期限が切れました。入力中の内容はそのまま残っています。",
  someoneElse: "別のアカウントを使う",
  signOut: "ログアウト",
  problems: {
    wrong_credentials: "メールアドレスまたはパスワードが正しくありません。",
    too_many_attempts: "失敗が続いたため、受付を一時停止しています。15分ほど待ってからお試しください。",
  },
};
