import { writeFile } from 'node:fs/promises';
import { describeApi, DOCUMENT_FILE } from './document';

await writeFile(DOCUMENT_FILE, JSON.stringify(describeApi()));
