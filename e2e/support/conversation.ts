import { randomUUID } from 'node:crypto';

import type { Language } from '@/lib/i18n';

import type { Member, ServerClient } from './serverClient';

const TEXTS = {
  en: {
    report: 'Queue is back to the loop.',
    question: 'Coming off the Bayshore in 20. Any space left?',
    ownPost: 'Thanks. Trying Tatsumi instead.',
    comments: ['Is the truck side full too?', 'Wrong thread', 'Yes, and patrol cars just came in 🚓'],
  },
  ja: {
    report: 'ループまで列が伸びてます。',
    question: 'あと20分で湾岸線から着きます。まだ停められそうですか？',
    ownPost: 'ありがとう。辰巳に行ってみます。',
    comments: ['大型の枠も満車ですか？', '間違えました', '満車です。パトカーも入ってきました🚓'],
  },
};

/** A short chat at Daikoku with a photo report, likes and a thread, as `member` sees it. */
export async function createConversation(server: ServerClient, language: Language) {
  const texts = TEXTS[language];
  const [member, kenta, ryo] = await Promise.all([server.signIn('Mio'), server.signIn('Kenta'), server.signIn('Ryo')]);
  const photoUrl = await ryo.uploadPhoto();
  const report = await ryo.createStatusPost('daikoku', { congestion: 'full', text: texts.report, photoUrl });
  const path = { id: report.id };
  await Promise.all([member.api.likePost({ path }), kenta.api.likePost({ path })]);

  async function createComment(author: Member, text = '') {
    return (await author.api.createComment({ path, body: { text, idempotencyKey: randomUUID() } })).data;
  }
  await createComment(member, texts.comments[0]);
  await kenta.api.deleteComment({ path: { id: (await createComment(kenta, texts.comments[1])).id } });
  await createComment(ryo, texts.comments[2]);

  await server.advanceMinutes(15);
  const question = await kenta.createChatPost('daikoku', { text: texts.question });
  await server.advanceMinutes(5);
  const ownPost = await member.createChatPost('daikoku', { text: texts.ownPost });
  return { member, report, question, ownPost };
}
