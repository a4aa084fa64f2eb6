import { Presets, SingleBar } from 'cli-progress';
import { Command, Option } from 'commander';
import { buildMap, type BuildProgress } from './buildMap';

async function runBuildMap(
  manifestPaths: string[],
  { outputDirectory }: { outputDirectory: string },
): Promise<void> {
  if (!outputDirectory) throw new Error('set MAP_DATA_DIR or pass --output-directory');
  const progressBar = new SingleBar(
    {
      format: '{stage} {bar} {value}/{total}, {duration_formatted}',
      noTTYOutput: true,
      notTTYSchedule: 30_000,
    },
    Presets.shades_classic,
  );
  const onProgress = ({ stage, completedCount, totalCount }: BuildProgress): void => {
    if (completedCount === 0) progressBar.start(totalCount, 0, { stage: stage.padEnd(9) });
    progressBar.update(completedCount);
    if (completedCount === totalCount) progressBar.stop();
  };

  try {
    const names = await buildMap({ manifestPaths, outputDirectory, onProgress });
    console.log(
      names.length > 0
        ? `Built ${names.join(', ')} in ${outputDirectory}.`
        : `The tilesets in ${outputDirectory} are up to date.`,
    );
  } finally {
    progressBar.stop();
  }
}

export function createBuildMapCommand(): Command {
  return new Command('build-map')
    .description('Builds the satellite, topo and terrain tilesets from all listed manifests.')
    .argument('<manifest...>', 'JSON files that list the source files')
    .addOption(
      new Option('-o, --output-directory <directory>', 'where the tilesets are written').env(
        'MAP_DATA_DIR',
      ),
    )
    .action(runBuildMap);
}
