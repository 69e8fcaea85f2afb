export const photos = {
  add: '写真を追加',
  camera: 'カメラ',
  library: 'ライブラリ',
  remove: '写真を外す',
  attached: '添付した写真',
  uploading: '写真を送信中',
  unreadable: 'この写真は開けませんでした。別の写真をお試しください。',
  denied: {
    camera: { title: 'カメラを使用できません', message: '端末の設定で、Aiteruにカメラの使用を許可してください。' },
    library: {
      title: '写真にアクセスできません',
      message: '端末の設定で、Aiteruに写真へのアクセスを許可してください。',
    },
  },
};
