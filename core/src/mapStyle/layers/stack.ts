import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { MapStyleName } from '../../tiles';
import type { StyleContext } from './context';
import { buildBackgroundLayer, buildImageryLayers, buildLandcoverLayers } from './ground';
import {
  buildHuntingUnitBoundaryLayers,
  buildHuntingUnitLabelLayers,
  HUNTING_UNIT_AREA_LAYER,
} from './huntingUnits';
import { buildInfrastructureLabelLayer, listInfrastructureSymbols } from './infrastructure';
import { buildLandAreaLayer, buildLandBoundaryLayers, buildLandLabelLayer } from './land';
import { buildLineLayers } from './lineSymbols';
import { buildPlaceLayers } from './places';
import { buildContourLabelLayer, buildContourLayer, buildHillshadeLayers } from './relief';
import { buildRoadLabelLayers, listRoadSymbols } from './roads';
import { buildSectionLabelLayer, createSectionSymbol } from './sections';
import { buildStreamLabelLayer, buildWaterLayers } from './water';

/** Returns the layers of a style from bottom to top. Where labels collide, the upper one wins. */
export function buildLayerStack(
  styleName: MapStyleName,
  context: StyleContext,
): LayerSpecification[] {
  const { palette } = context;
  const { land, huntingUnits, contours } = context.overlays;
  const hasTopography = styleName !== 'satellite';
  return [
    buildBackgroundLayer(context),
    hasTopography && buildHillshadeLayers(context),
    styleName === 'topo' ? buildLandcoverLayers(context) : buildImageryLayers(styleName, context),
    buildLandAreaLayer(context),
    HUNTING_UNIT_AREA_LAYER,
    hasTopography && contours && buildContourLayer(context),
    hasTopography && buildWaterLayers(context),
    hasTopography && buildLineLayers([createSectionSymbol(palette)]),
    land && buildLandBoundaryLayers(context),
    huntingUnits && buildHuntingUnitBoundaryLayers(context),
    hasTopography && buildLineLayers(listInfrastructureSymbols(palette)),
    hasTopography && buildLineLayers(listRoadSymbols(palette)),
    hasTopography && contours && buildContourLabelLayer(context),
    hasTopography && buildInfrastructureLabelLayer(context),
    hasTopography && buildSectionLabelLayer(context),
    land && buildLandLabelLayer(context),
    hasTopography && buildStreamLabelLayer(context),
    hasTopography && buildRoadLabelLayers(context),
    hasTopography && buildPlaceLayers(context),
    huntingUnits && buildHuntingUnitLabelLayers(context),
  ].flatMap((layers) => layers || []);
}
