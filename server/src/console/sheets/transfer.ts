import { objectToFileSize } from '@hitohi/core/rules/sheetLimits';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../../refusal';
import type { SheetFile } from './files/writing';

function refuseSize(bytes: number): void {
  const tooLarge = objectToFileSize(bytes);
  if (tooLarge) throw new Refusal(413, tooLarge);
}

export async function readUpload({ headers, raw }: FastifyRequest): Promise<Buffer> {
  refuseSize(Number(headers['content-length']));
  const body: AsyncIterable<Buffer> = raw.iterator({ destroyOnReturn: false });
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of body) {
    size += chunk.length;
    refuseSize(size);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export function asDownload(reply: FastifyReply, { name, type, bytes }: SheetFile): Buffer {
  reply
    .type(type)
    .header('Content-Disposition', `attachment; filename*=UTF-8''${encodeURIComponent(name)}`);
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function whenCallerLeaves({ raw }: FastifyReply): AbortSignal {
  const left = new AbortController();
  raw.once('close', () => left.abort());
  return left.signal;
}
