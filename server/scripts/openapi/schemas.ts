import { Candidate, PostingSummary } from '@hitohi/core/contract/console/applications';
import { AuditEntry, FieldChange } from '@hitohi/core/contract/console/audit';
import { BulkResult } from '@hitohi/core/contract/console/bulk';
import { Coordinator } from '@hitohi/core/contract/console/coordinators';
import { Timesheet } from '@hitohi/core/contract/console/reports';
import { ImportedRow, ImportReport } from '@hitohi/core/contract/console/sheets';
import { Site } from '@hitohi/core/contract/console/sites';
import { RegisteredWorker, WorkerName } from '@hitohi/core/contract/console/workers';
import { ClientMessage, LiveEvent } from '@hitohi/core/contract/live';
import { RefusalBody } from '@hitohi/core/contract/refusal';
import { JobAlert } from '@hitohi/core/entities/alert';
import { Application } from '@hitohi/core/entities/application';
import { JobHit, JobPosting, Terms } from '@hitohi/core/entities/job';
import { Notice } from '@hitohi/core/entities/notice';
import { PayRequest, WeeklyPay } from '@hitohi/core/entities/pay';
import { Step, WorkReport } from '@hitohi/core/entities/report';
import { Worker } from '@hitohi/core/entities/worker';
import {
  toJsonSchema,
  toJsonSchemaDefs,
  type ConversionConfig,
  type JsonSchema,
} from '@valibot/to-json-schema';
import { omit } from 'es-toolkit';
import type * as v from 'valibot';

/** Written out once, and referred to wherever they appear. */
const NAMED = {
  Application,
  AuditEntry,
  BulkResult,
  Candidate,
  ClientMessage,
  Coordinator,
  FieldChange,
  ImportedRow,
  ImportReport,
  JobAlert,
  JobHit,
  JobPosting,
  LiveEvent,
  Notice,
  PayRequest,
  PostingSummary,
  RefusalBody,
  RegisteredWorker,
  Site,
  Step,
  Terms,
  Timesheet,
  WeeklyPay,
  Worker,
  WorkerName,
  WorkReport,
};

/** "This or null" as a list of two types, however many wrappers allow the null. */
function orNull(schema: JsonSchema): JsonSchema {
  const { anyOf: [inner] = [], ...outer } = schema;
  if (typeof inner !== 'object' || !inner.type || inner.enum) return schema;
  return { ...inner, ...outer, type: [...new Set([inner.type, 'null' as const].flat())] };
}

const CONVERSION: ConversionConfig = {
  target: 'draft-2020-12',
  // A field takes many spellings and gives one clean form, which is the one to describe.
  typeMode: 'output',
  ignoreActions: ['transform', 'raw_transform', 'normalize', 'check'],
  overrideRef: ({ referenceId }) => `#/components/schemas/${referenceId}`,
  overrideSchema({ valibotSchema: { type }, jsonSchema }) {
    if (type === 'nullable' || type === 'nullish') return orNull(jsonSchema);
    const isBlankList = jsonSchema.type === 'array' && jsonSchema.default === '';
    return isBlankList ? { ...jsonSchema, default: [] } : null;
  },
};

export function namedSchemas(): Record<string, JsonSchema> {
  return toJsonSchemaDefs(NAMED, CONVERSION);
}

export function jsonSchemaOf(schema: v.GenericSchema): JsonSchema {
  return omit(toJsonSchema(schema, { ...CONVERSION, definitions: NAMED }), ['$schema', '$defs']);
}
