import { bundleApp } from '../../../dev/testing/app-server';
import { runNpmScript } from '../../../dev/testing/production-server';

export default async function buildRelease() {
  await Promise.all([runNpmScript('build'), bundleApp()]);
}
