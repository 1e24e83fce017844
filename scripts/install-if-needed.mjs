// Plain JavaScript, because it runs before anything is installed.
import { execSync } from 'node:child_process';
import { existsSync, statSync } from 'node:fs';

const changedAt = (path) => (existsSync(path) ? statSync(path).mtimeMs : 0);

const installedAt = changedAt('node_modules/.package-lock.json');
if (installedAt === 0 || installedAt < changedAt('package-lock.json')) {
  // An `npm pack` tarball has no lock file.
  const install = existsSync('package-lock.json') ? 'ci' : 'install';
  execSync(`npm ${install} --include=dev`, { stdio: 'inherit' });
}
