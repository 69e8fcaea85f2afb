export const comments = {
  title: 'コメント',
  placeholder: 'コメントを入力',
  inputLabel: 'コメント',
  signInPrompt: 'ログインしてコメント',
  loadOlder: '以前のコメントを表示',
  openChat: 'チャット',
  closed: 'この投稿にはコメントできません。',
  empty: { title: 'まだコメントはありません', message: '質問や補足を書いてみましょう。' },
  hidden: { title: '非表示にした投稿です', message: '再表示すると、投稿とコメントを読めます。', action: '再表示する' },
  unavailable: {
    title: 'この投稿は表示できません',
    message: '確認中の投稿か、ブロック中のユーザーの投稿です。',
    action: '前の画面へ',
  },
  deleteQuestion: 'このコメントを削除しますか？',
};
