import { consoleApi } from '@hitohi/core/contract/console';
import { UPLOAD_TYPE } from '@hitohi/core/contract/console/sheets';
import { sendsBody, type Access, type Route } from '@hitohi/core/contract/route';
import { workerApi } from '@hitohi/core/contract/worker';
import { lowerCase, omit, upperFirst } from 'es-toolkit';
import manifest from '../../../package.json';
import { SESSION_COOKIE } from '../../src/console/access/routes';
import { jsonSchemaOf, namedSchemas } from './schemas';

export const DOCUMENT_FILE = new URL('../../../docs/openapi.json', import.meta.url);

const JSON_TYPE = 'application/json';
const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const SECURITY: Record<Access, object[]> = {
  public: [],
  worker: [{ workerToken: [] }],
  coordinator: [{ consoleCookie: [] }],
  administrator: [{ consoleCookie: ['administrator'] }],
};

/** Puts each field of the route's one input where it travels: path, query or body. */
function describeInput(route: Route): object {
  const { properties = {}, required = [] } = jsonSchemaOf(route.input);
  const isUpload = route === consoleApi.importSheet;
  const isInPath = (name: string): boolean => route.path.split('/').includes(`:${name}`);
  const isInBody = (name: string): boolean => sendsBody(route) && !isUpload && !isInPath(name);

  const names = Object.keys(properties);
  const inAddress = names.filter((name) => !isInBody(name));
  const parameters = inAddress.map((name) => ({
    name,
    in: isInPath(name) ? 'path' : 'query',
    required: required.includes(name),
    schema: properties[name],
  }));
  const schema = {
    type: 'object',
    properties: omit(properties, inAddress),
    required: required.filter(isInBody),
  };
  const content = isUpload ? { [UPLOAD_TYPE]: {} } : { [JSON_TYPE]: { schema } };

  return {
    ...(parameters.length > 0 && { parameters }),
    ...((isUpload || names.some(isInBody)) && { requestBody: { required: true, content } }),
  };
}

function describeOutput(route: Route): object {
  if (route.output.type === 'unknown') return { 'text/csv': {}, [XLSX_TYPE]: {} };
  if (route === consoleApi.watchChanges) return { 'text/event-stream': {} };
  const type = route === consoleApi.importSheet ? 'application/x-ndjson' : JSON_TYPE;
  return { [type]: { schema: jsonSchemaOf(route.output) } };
}

function describeRoutes(tag: string, routes: Record<string, Route>): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries(routes)) {
    const methods = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    methods[route.method.toLowerCase()] = {
      operationId: tag + upperFirst(name),
      summary: upperFirst(lowerCase(name)),
      tags: [tag],
      security: SECURITY[route.access],
      ...describeInput(route),
      responses: {
        200: { description: 'Done', content: describeOutput(route) },
        default: { $ref: '#/components/responses/Refusal' },
      },
    };
  }
  return paths;
}

export function describeApi(): object {
  return {
    openapi: '3.1.0',
    info: {
      title: 'Hitohi',
      version: manifest.version,
      description: 'Made from the contract by `npm run openapi`. API.md has the conventions.',
    },
    tags: [
      { name: 'worker', description: 'What the phone app calls' },
      { name: 'console', description: 'What the coordinator’s console calls' },
    ],
    paths: { ...describeRoutes('worker', workerApi), ...describeRoutes('console', consoleApi) },
    components: {
      schemas: namedSchemas(),
      responses: {
        Refusal: {
          description: 'Refused',
          content: { [JSON_TYPE]: { schema: { $ref: '#/components/schemas/RefusalBody' } } },
        },
      },
      securitySchemes: {
        workerToken: { type: 'http', scheme: 'bearer' },
        consoleCookie: { type: 'apiKey', in: 'cookie', name: SESSION_COOKIE },
      },
    },
  };
}
