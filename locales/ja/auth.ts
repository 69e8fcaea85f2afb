export const auth = {
  tagline: 'PAの「いま」を、\n次のドライバーへ。',
  google: 'Googleでログイン',
  guest: 'ログインせずに使う',
  consent: 'ログインにより、以下に同意します',
  rules: 'コミュニティルール',
  privacy: 'プライバシー',
  cancelled: 'ログインをキャンセルしました。',
  refused: 'Googleでログインできませんでした。もう一度お試しください。',
  setup: {
    title: 'プロフィールを設定',
    subtitle: '投稿に表示されます',
    submit: 'はじめる',
    skip: 'あとで',
  },
  welcome: {
    tagline: 'あいてる？\n現地のドライバーに聞こう。',
    live: { title: '現地からリアルタイムで', message: '首都圏のPAの混雑・閉鎖情報を、写真とチャットで共有できます。' },
    disclaimerTitle: '公式情報も必ず確認',
    safety: { title: '運転中は操作しないで', message: '安全な場所に停車するか、同乗者が操作してください。' },
    accept: '確認しました',
  },
};
