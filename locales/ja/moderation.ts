export const moderation = {
  title: { post: '投稿を通報', comment: 'コメントを通報' },
  signInMessage: '通報するにはログインしてください。',
  question: '通報の理由を選んでください',
  reasons: {
    spam: { label: 'スパム', description: '宣伝、詐欺、連続投稿' },
    offensive: { label: '不快な内容', description: '誹謗中傷、脅迫、わいせつな内容' },
    falseInformation: { label: '虚偽の情報', description: '事実と異なる混雑・閉鎖の情報' },
    personalInfo: { label: '個人情報', description: '顔、ナンバープレート、連絡先' },
    other: { label: 'その他', description: 'そのほかのルール違反' },
  },
  note: '補足（任意）',
  notePlaceholder: '判断の参考になることがあれば',
  explanation: '通報の内容は管理者だけが確認します。誰が通報したかは投稿者に伝わりません。',
  submit: '通報する',
  done: '通報しました。あなたの画面では非表示になります。',
};
