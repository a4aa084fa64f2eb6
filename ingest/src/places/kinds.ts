/** Maps the gazetteers' feature classes to the words that search results show. */

const GNIS_KINDS = new Map([
  ['Census', 'Census area'],
  ['Civil', 'Administrative area'],
  ['Gap', 'Pass'],
  ['Locale', 'Site'],
  ['Populated Place', 'Town'],
  ['Range', 'Mountain range'],
]);

const GEONAMES_CODES_BY_KIND = {
  Summit: ['BUTE', 'HLL', 'MT', 'PK'],
  'Mountain range': ['HLLS', 'MTS'],
  Pass: ['GAP', 'PASS', 'SDL'],
  Ridge: ['RDGE'],
  Valley: ['CNYN', 'VAL'],
  Stream: ['STM', 'STMI'],
  Lake: ['LK', 'LKS', 'PND'],
  Reservoir: ['RSV'],
  Spring: ['SPNG'],
  Swamp: ['MRSH', 'SWMP'],
  Falls: ['FLLS'],
  Island: ['ISL'],
  Forest: ['FRST'],
  Park: ['PRK'],
  Trail: ['TRL'],
  Mine: ['MN'],
};

const GEONAMES_KINDS_BY_CLASS = new Map([
  ['A', 'Administrative area'],
  ['H', 'Water'],
  ['L', 'Area'],
  ['P', 'Town'],
  ['R', 'Road'],
  ['S', 'Site'],
  ['T', 'Landform'],
]);

export function getGnisKind(featureClass: string): string {
  return GNIS_KINDS.get(featureClass) ?? featureClass;
}

export function getGeoNamesKind(featureClass: string, featureCode: string): string {
  const entry = Object.entries(GEONAMES_CODES_BY_KIND).find(([, codes]) =>
    codes.includes(featureCode),
  );
  return entry?.[0] ?? GEONAMES_KINDS_BY_CLASS.get(featureClass) ?? 'Place';
}
