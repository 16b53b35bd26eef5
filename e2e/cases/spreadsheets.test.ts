import { readFile } from 'node:fs/promises';
import { cellsOf, savedByExcel } from '@hitohi/server/console/sheets/__fixtures__/excel';
import { expect } from 'vitest';
import type { Screen } from '../harness/screen';
import { test } from '../harness/test';

function choose(desk: Screen, contents: string | Buffer) {
  const file = { name: '一覧.csv', mimeType: 'text/csv', buffer: Buffer.from(contents) };
  return desk.page.locator('input[type=file]').setInputFiles(file);
}

async function downloadBy(desk: Screen, button: string) {
  const [download] = await Promise.all([
    desk.page.waitForEvent('download'),
    desk.button(button).click(),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('E190 pasted workers are saved only once their errors are corrected', async ({ agency }) => {
  const desk = await agency.openConsole({ path: '/workers' });
  await desk.button('Import').click();
  const [headings] = cellsOf((await downloadBy(desk, 'CSV')).bytes);
  const cells = `${headings.slice(0, 4).join('\t')}\n001\tMori Aoi\taoi@example.com\t\n\t\t\t\n002\tSato Ren\t\t`;

  await desk.page.getByLabel('Or paste cells').fill(cells);
  await desk.button('Preview').click();
  await expect(desk.page.getByRole('tabpanel')).toContainText('Enter an e-mail address');
  await expect(desk.text('Row 4')).toBeVisible();
  await expect(desk.button(/^Save/)).toBeHidden();
  expect(await desk.accessibilityProblems()).toEqual([]);
  expect(await agency.sql('SELECT id FROM workers')).toEqual([]);

  await desk.button('Choose again').click();
  await desk.button('Cancel').click();
  await desk.button('Keep editing').click();
  await expect(desk.page.getByLabel('Or paste cells')).toHaveValue(cells);
  await choose(desk, `${cells}9000000002`);
  await desk.button('Save 2 rows').click();
  await expect(desk.text('Imported: 2 added, 0 changed.')).toBeVisible();
  await expect(desk.text('090-0000-0002')).toBeVisible();
});

test('E191 a preview names who is told, and is shown again if it has been overtaken', async ({
  agency,
}) => {
  await agency.addApplication(await agency.addWorker(), await agency.addJob({ code: 'A-1' }));
  const desk = await agency.openConsole({ path: '/postings' });
  await desk.button('Import').click();
  await choose(desk, '案件コード,時給,備考\nA-1,"1,600円",急募');
  await expect(desk.text('Ignored columns: 備考')).toBeVisible();
  await desk.page.getByRole('tab', { name: '1 To notify' }).click();
  await expect(desk.page.getByRole('tabpanel')).toContainText('Mori Aoi');

  await agency.sql("UPDATE applications SET status = 'withdrawn'");
  await desk.button('Save 1 row').click();
  await expect(desk.text(/^The records changed after your preview/)).toBeVisible();
  await expect(desk.page.getByRole('tab', { name: '0 To notify' })).toBeDisabled();
  expect(await agency.sql('SELECT hourly_wage FROM job_postings')).toEqual([{ hourly_wage: 1500 }]);
});

test('E192 exported postings come back from Excel unchanged', async ({ agency }) => {
  await agency.addJob({ code: '0041', title: '受付 10時〜' });
  await agency.addJob({ description: '=1+1' });
  const desk = await agency.openConsole({ path: '/postings', language: 'ja' });
  await desk.button('書き出し').click();
  await desk.labelled('形式').selectOption('csv');
  const { bytes } = await downloadBy(desk, 'ダウンロード');

  await desk.button('取り込み').click();
  await choose(desk, savedByExcel(bytes));
  await expect(desk.page.getByRole('tab', { name: '2 変更なし' })).toBeVisible();
  await expect(desk.button(/保存/)).toBeHidden();
});

test('E193 the payroll file names the shift that its dialog warned of', async ({ agency }) => {
  await agency.addApplication(
    await agency.addWorker(),
    await agency.addJob({ workDate: '2026-12-20' }),
    { status: 'hired' },
  );
  const desk = await agency.openConsole({ path: '/pay' });
  await desk.button('Payroll file').click();
  await expect(desk.text(/^The file names unapproved and unreported shifts/)).toBeVisible();
  expect(await desk.accessibilityProblems()).toEqual([]);

  await desk.labelled('Last work date').fill('2026-11-30');
  await desk.button('Download').click();
  await expect(desk.text('The last date must not be before the first.')).toBeVisible();

  await desk.labelled('Last work date').fill('2026-12-25');
  await desk.labelled('Format').selectOption('csv');
  const { name, bytes } = await downloadBy(desk, 'Download');
  expect(name).toBe('Payroll_2026-12-01_2026-12-25.csv');
  expect(cellsOf(bytes).map(([type]) => type)).toEqual(['Row type', 'Unreported', 'Total']);
  expect(await agency.sql('SELECT action, label FROM audit_log')).toEqual([
    { action: 'exported', label: name },
  ]);
});
