import { randomUUID } from 'node:crypto';

import axios from 'axios';
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { AiteruApi, type NewPost } from '@/api/generated';
import { createClient } from '@/api/generated/client';
import type { RecordedPush } from '@/dev/fakes/fakePushGateway';

import { createJpeg } from './photos';

dayjs.extend(utc);

const JAPAN_UTC_OFFSET_MINUTES = 540;

export type ServerClient = ReturnType<typeof createServerClient>;
export type Member = Awaited<ReturnType<typeof signInMember>>;

type PostFields = Omit<NewPost, 'kind' | 'idempotencyKey'>;

function createApi(baseURL: string, token?: string) {
  const client = createClient({ baseURL, auth: token, throwOnError: true });
  client.instance.interceptors.response.use(undefined, (error) => {
    error.message += `: ${error.config?.method} ${error.config?.url} ${JSON.stringify(error.response?.data)}`;
    throw error;
  });
  return new AiteruApi({ client });
}

async function signInMember(serverUrl: string, name: string) {
  const { data: session } = await createApi(serverUrl).signInWithGoogle({ body: { idToken: `dev:${name}` } });
  const api = createApi(serverUrl, session.token);
  const user = session.isNew ? (await api.updateMe({ body: { nickname: name } })).data : session.user;

  async function createPost(id: string, fields: Omit<NewPost, 'idempotencyKey'>) {
    return (await api.createPost({ path: { id }, body: { ...fields, idempotencyKey: randomUUID() } })).data;
  }

  return {
    name,
    user,
    token: session.token,
    api,
    createStatusPost: (restAreaId: string, fields: PostFields) => createPost(restAreaId, { ...fields, kind: 'status' }),
    createChatPost: (restAreaId: string, fields: PostFields) => createPost(restAreaId, { ...fields, kind: 'chat' }),
    /** Returns a value for `photoUrl` or `avatarUrl`. */
    async uploadPhoto() {
      const file = new File([new Uint8Array(await createJpeg())], 'photo.jpg', { type: 'image/jpeg' });
      return (await api.uploadMedia({ body: { file } })).data.url;
    },
  };
}

/** Arranges and inspects a dev server through its HTTP API. */
export function createServerClient(url: string) {
  const devRoutes = axios.create({ baseURL: `${url}/dev` });

  async function advanceSeconds(seconds: number) {
    return (await devRoutes.post<{ now: string }>('/clock', { advanceSeconds: seconds })).data.now;
  }

  return {
    url,
    guestApi: createApi(url),
    /** `admin` is an administrator and `premium` a subscriber. A new member's nickname is `name`. */
    signIn: (name: string) => signInMember(url, name),
    advanceMinutes: (minutes: number) => advanceSeconds(minutes * 60),
    /** Advances the clock to the next time that it shows `time` ("HH:mm") in Japan. */
    async advanceToJapanTime(time: string) {
      const now = dayjs.utc(await advanceSeconds(0));
      const date = now.utcOffset(JAPAN_UTC_OFFSET_MINUTES).format('YYYY-MM-DD');
      const timeToday = dayjs.utc(`${date}T${time}:00+09:00`);
      const target = timeToday.isAfter(now) ? timeToday : timeToday.add(1, 'day');
      return advanceSeconds(Math.ceil(target.diff(now, 'second', true)));
    },
    async runJob(name: string) {
      await devRoutes.post(`/jobs/${name}`);
    },
    listPushes: async () => (await devRoutes.get<{ pushes: RecordedPush[] }>('/pushes')).data.pushes,
  };
}
