import { PassThrough } from 'node:stream';
import { consoleApi, type ConsoleApi } from '@hitohi/core/contract/console';
import { type ImportLine, UPLOAD_TYPE } from '@hitohi/core/contract/console/sheets';
import type { Route } from '@hitohi/core/contract/route';
import type { FastifyInstance } from 'fastify';
import type { Asked } from '../../http/serve';
import { Refusal } from '../../refusal';
import type { MysqlStore } from '../../store/mysqlStore';
import type { ConsoleRouter, SignedInCoordinator } from '../router';
import type { ExportRequest } from './exporting/service';
import { templateFor } from './exporting/template';
import { writeSheetFile } from './files/writing';
import { countPayrollShifts } from './repository';
import { type ThreadContext, exportOnThread, importOnThread, STOPPED } from './thread';
import { asDownload, readUpload, whenCallerLeaves } from './transfer';

type Asking<R extends Route = Route> = Asked<R, SignedInCoordinator>;

/** As much as a person will read in a preview. */
const LISTED = { rows: 200, errors: 1000 };

export function serveSheets(
  app: FastifyInstance,
  router: ConsoleRouter,
  { store, databaseUrl }: { store: MysqlStore; databaseUrl: string },
): void {
  function contextOf({ caller: { id, name }, language }: Asking): ThreadContext {
    return { databaseUrl, actor: { id, name }, language, now: store.read().now };
  }

  async function streamImport(asked: Asking<ConsoleApi['importSheet']>): Promise<PassThrough> {
    const { request, reply, language } = asked;
    const { kind, fileName, fingerprint } = asked.input;
    const bytes = await readUpload(request);
    const save = fingerprint !== undefined && { fingerprint };

    const lines = new PassThrough();
    const tell = (line: ImportLine): void => void lines.write(`${JSON.stringify(line)}\n`);
    tell({ progress: { stage: 'reading', done: 0, total: 0 } });
    importOnThread(
      contextOf(asked),
      { kind, fileName, bytes, save, listed: LISTED },
      { onProgress: (progress) => tell({ progress }), signal: whenCallerLeaves(reply) },
    )
      .then((report) => tell({ report }))
      .catch((error: unknown) => {
        if (error instanceof Refusal) return tell(error.bodyIn(language));
        request.log.error({ err: error }, 'import failed');
        tell(new Refusal(503, STOPPED).bodyIn(language));
      })
      .finally(() => lines.end());

    reply.type('application/x-ndjson').header('X-Accel-Buffering', 'no');
    return lines;
  }

  async function download(asked: Asking, wanted: ExportRequest): Promise<Buffer> {
    const { reply } = asked;
    return asDownload(
      reply,
      await exportOnThread(contextOf(asked), wanted, whenCallerLeaves(reply)),
    );
  }

  // The query stands in for the body, which stays unread until its sender is known.
  app.addContentTypeParser(UPLOAD_TYPE, ({ query }, _, done) =>
    done(null, Object.assign({}, query)),
  );

  const { serve } = router;
  serve(consoleApi.importSheet, streamImport);
  serve(consoleApi.downloadTemplate, async ({ input, language, reply }) =>
    asDownload(reply, await writeSheetFile(templateFor(input.kind, language), input.format)),
  );
  serve(consoleApi.exportWorkers, (asked) =>
    download(asked, { subject: 'workers', ...asked.input }),
  );
  serve(consoleApi.exportSites, (asked) => download(asked, { subject: 'sites', ...asked.input }));
  serve(consoleApi.exportPostings, (asked) =>
    download(asked, { subject: 'postings', ...asked.input }),
  );
  serve(consoleApi.exportPayRequests, (asked) =>
    download(asked, { subject: 'pay_requests', ...asked.input }),
  );
  serve(consoleApi.exportPayroll, (asked) =>
    download(asked, { subject: 'payroll', ...asked.input }),
  );
  router.read(consoleApi.countPayrollShifts, ({ db }, period) => countPayrollShifts(db, period));
}
