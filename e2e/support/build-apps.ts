import { exportApp } from '../../scripts/export-app';
import { FAKE_KEY } from '../../scripts/fake-feed/fake-feed';

export const BUILDS = { live: 'dist/test-live', sample: 'dist/test-sample' };

/** Set REUSE_BUILDS=1 while changing only the tests. */
export default function buildApps() {
  if (process.env.REUSE_BUILDS) return;
  exportApp(['-p', 'web', '--output-dir', BUILDS.live], {
    LTA_ACCOUNT_KEY: FAKE_KEY,
  });
  exportApp(['-p', 'web', '--output-dir', BUILDS.sample]);
}
