export const forms = {
  discard: {
    title: '変更を破棄しますか？',
    message: '入力した内容はまだ保存されていません。',
    confirm: '破棄する',
  },
};
