export const comments = {
  title: 'コメント',
  placeholder: 'コメントを入力',
  inputLabel: 'コメント',
  signInPrompt: 'ログインしてコメント',
  loadOlder: '以前のコメントを表示',
  openChat: 'チャット',
  closed: 'この投稿にはコメントできません。',
  empty: { title: 'まだコメントはありません', message: '質問や補足を書いてみましょう。' },
  unavailable: {
    title: 'この投稿は表示できません',
    message: '確認中か、非表示またはブロックしている投稿です。',
    action: '前の画面へ',
  },
  deleteQuestion: 'このコメントを削除しますか？',
};
