/** Calls that carry a file. They may take minutes, so unlike the rest they have no time limit. */
import { encodeCall } from '@hitohi/core/client/call';
import { CallFailure } from '@hitohi/core/client/failure';
import { consoleApi, type ConsoleApi } from '@hitohi/core/contract/console';
import {
  ImportLine,
  type ImportProgress,
  type ImportReport,
  UPLOAD_TYPE,
} from '@hitohi/core/contract/console/sheets';
import { RefusalBody } from '@hitohi/core/contract/refusal';
import type { RawInput, Route } from '@hitohi/core/contract/route';
import type { Phrase } from '@hitohi/core/wording/phrase';
import * as v from 'valibot';
import { currentLanguage } from '../i18n/language';
import { queryClient, SESSION_KEY } from './api';

const CUT_OFF: Phrase = {
  en: 'The connection to the server was lost. Check it and try again.',
  ja: 'サーバーとの通信が途切れました。通信状況を確認して、もう一度お試しください。',
};

function fail(error?: unknown): never {
  if (error instanceof CallFailure) throw error;
  throw new CallFailure(null, { code: 'unreachable', message: CUT_OFF[currentLanguage()] });
}

async function send<R extends Route>(route: R, input: RawInput<R>, body?: Blob): Promise<Response> {
  const { url } = encodeCall<Route>({ ...route, method: 'GET' }, input);
  const headers = {
    'Accept-Language': currentLanguage(),
    ...(body && { 'Content-Type': UPLOAD_TYPE }),
  };
  const response = await fetch(url, { method: route.method, headers, body });
  if (response.ok) return response;
  if (response.status === 401) queryClient.setQueryData(SESSION_KEY, null);
  throw new CallFailure(response.status, v.parse(RefusalBody, await response.json()).error);
}

async function* linesOf({ body }: Response): AsyncGenerator<string> {
  const reader = (body ?? fail()).pipeThrough(new TextDecoderStream()).getReader();
  let unfinished = '';
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    const lines = (unfinished + part.value).split('\n');
    unfinished = lines.pop() ?? '';
    yield* lines;
  }
}

export function uploadSheet(
  input: RawInput<ConsoleApi['importSheet']>,
  file: Blob,
  onProgress: (progress: ImportProgress) => void,
): Promise<ImportReport> {
  async function follow(response: Response): Promise<ImportReport> {
    for await (const text of linesOf(response)) {
      const line = v.parse(ImportLine, JSON.parse(text));
      if ('report' in line) return line.report;
      if ('error' in line) throw new CallFailure(null, line.error);
      onProgress(line.progress);
    }
    return fail();
  }
  return send(consoleApi.importSheet, input, file).then(follow).catch(fail);
}

async function saveToDisk(response: Response): Promise<void> {
  const [, name = ''] = response.headers.get('Content-Disposition')?.split("UTF-8''") ?? [];
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), { href, download: decodeURIComponent(name) }).click();
  setTimeout(() => URL.revokeObjectURL(href));
}

export function download<R extends Route>(route: R, input: RawInput<R>): Promise<void> {
  return send(route, input).then(saveToDisk).catch(fail);
}
