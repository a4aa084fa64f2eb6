import { groupFeatures, type TileFeature } from './mapFeature';
import type { TilePoint } from './tileGeometry';

function joinLines(lines: TilePoint[][]): TilePoint[][] {
  const isContinuation = (first: TilePoint[], second: TilePoint[]): boolean =>
    first.at(-1)!.every((value, axis) => value === second[0]![axis]);

  let chains: TilePoint[][] = [];
  for (const line of lines) {
    const previous = chains.find((chain) => isContinuation(chain, line));
    const next = chains.find((chain) => chain !== previous && isContinuation(line, chain));
    chains = chains.filter((chain) => chain !== previous && chain !== next);
    chains.push([...(previous ?? []), ...line, ...(next ?? [])]);
  }
  return chains;
}

/** Returns one feature for each layer and name. Publishers split a stream at every confluence. */
export function joinNamedLines(features: TileFeature[]): TileFeature[] {
  const groups = groupFeatures(
    features.filter(({ tags }) => tags?.name),
    ({ layer, tags }) => `${layer}/${String(tags?.name)}`,
  );
  return Array.from(groups.values(), (group) => ({
    ...group[0]!,
    type: 2,
    geometry: joinLines(group.flatMap(({ geometry }) => geometry as TilePoint[][])),
  }));
}
