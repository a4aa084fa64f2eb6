/** Runs a build that kills its own process partway through the stage named in the arguments. */
import { buildMap } from '../buildMap';

const [manifestPath, outputDirectory, fatalStage] = process.argv.slice(2) as [
  string,
  string,
  string,
];

await buildMap({
  manifestPaths: [manifestPath],
  outputDirectory,
  onProgress({ stage, completedCount, totalCount }) {
    if (stage === fatalStage && completedCount >= totalCount / 3)
      process.kill(process.pid, 'SIGKILL');
  },
});
