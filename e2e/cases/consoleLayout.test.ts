import { expect } from 'vitest';
import { YESTERDAY } from '../harness/clock';
import { test } from '../harness/test';
import { addHire, addReport } from '../harness/workday';

const NAME = 'Wickramasinghe Mudiyanselage Chathurika';
const TITLE = '【未経験歓迎】International pharmaceutical conference 受付・クロークスタッフ';

/** The boxes that are too narrow for what they hold. Only a row of tabs may scroll sideways. */
function overfullBoxes(): string[] {
  const boxes = document.querySelectorAll<HTMLElement>(
    'html, [role=group], td, li > a, button, dl',
  );
  return [...boxes]
    .filter((box) => box.scrollWidth > box.clientWidth + 2)
    .map((box) => `${box.tagName} ${box.innerText.slice(0, 40)}`);
}

test('E117 every page is reached from the menu, and is whole at 320 wide with text at 100% and 200%', async ({
  agency,
}) => {
  const worker = await agency.addWorker({ displayName: NAME, phone: '+819011112222' });
  await addReport(agency, await addHire(agency, { title: TITLE, workDate: YESTERDAY }, worker));
  await addHire(agency, { title: TITLE, startTime: '07:00' }, worker);
  await agency.addApplication(worker, await agency.addJob({ title: TITLE }), { message: TITLE });
  await agency.sql(
    "INSERT INTO pay_requests (id, worker_id, week_start, amount) VALUES ('p', ?, '2027-01-04', 123000)",
    worker.id,
  );
  const coordinator = await agency.addCoordinator({ name: NAME });
  const desk = await agency.openConsole({ coordinator, width: 320, height: 640 });
  const browser = await desk.page.context().newCDPSession(desk.page);

  for (const [page, landmark] of [
    ['Postings', TITLE],
    ['Applications', NAME],
    ['Reports', NAME],
    ['Pay', NAME],
    ['Workers', NAME],
    ['Sites', 'Add the first place'],
    ['Settings', NAME],
    ['Today', NAME],
  ] as const) {
    await desk.button('Menu').click();
    await desk.page.getByRole('menuitem', { name: page }).click();
    await expect(desk.page.getByRole('main')).toContainText(
      new RegExp(`^${page}.*${landmark}`, 's'),
    );
    for (const standard of [16, 32]) {
      await browser.send('Page.setFontSizes', { fontSizes: { standard } });
      await desk.page.waitForFunction(
        (size) => getComputedStyle(document.documentElement).fontSize === `${size}px`,
        standard,
      );
      expect.soft(await desk.page.evaluate(overfullBoxes), `${page}, ${standard}px`).toEqual([]);
    }
  }
});
