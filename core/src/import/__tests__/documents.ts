import { parseImportFile } from '../parseImportFile';

export function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function buildGpx(content: string): string {
  return `<?xml version="1.0"?><gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${content}</gpx>`;
}

export function buildKml(content: string): string {
  return `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document>${content}</Document></kml>`;
}

export function buildWaypoint(content = '<name>Ridge</name>'): string {
  return `<wpt lat="45.1" lon="-110.2">${content}</wpt>`;
}

export function buildPointPlacemark(content = '<name>Ridge</name>'): string {
  return `<Placemark>${content}<Point><coordinates>-110.2,45.1,0</coordinates></Point></Placemark>`;
}

export function parseGpx(content: string) {
  return parseImportFile(encodeText(buildGpx(content)));
}

export function parseKml(content: string) {
  return parseImportFile(encodeText(buildKml(content)));
}
