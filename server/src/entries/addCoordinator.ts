import { check } from '@hitohi/core/contract/check';
import { CONSOLE_PATH, consoleApi } from '@hitohi/core/contract/console';
import { runCommand, withStore } from '../command';
import { addCoordinator } from '../console/coordinators/service';
import { COMMAND_LINE } from '../console/unit';
import { StartupProblem } from '../startupProblem';

const USAGE = 'Usage: npm run coordinator:add -- EMAIL NAME';

await runCommand(async () => {
  const [email = '', ...words] = process.argv.slice(2);
  const typed = { email, name: words.join(' '), role: 'administrator' };
  const checked = check(consoleApi.addCoordinator.input, typed, 'en');
  if (!checked.ok) {
    const faults = Object.entries(checked.fields).map(
      ([name, why]) => `${name.toUpperCase()}: ${why}`,
    );
    throw new StartupProblem([...faults, USAGE].join('\n'));
  }

  const { coordinator } = await withStore((store) =>
    store.write((unit) =>
      addCoordinator({ ...unit, actor: COMMAND_LINE, language: 'en' }, checked.value),
    ),
  );
  console.log(
    `${coordinator.name} is an administrator, and can sign in at ${CONSOLE_PATH} as ${coordinator.email}.`,
  );
});
