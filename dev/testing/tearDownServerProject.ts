import { serverProjectGlobals } from './setUpServerProject';

export default async function tearDownServerProject(): Promise<void> {
  await serverProjectGlobals.devServer?.stop();
}
