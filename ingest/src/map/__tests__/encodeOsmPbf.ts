import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import type { OsmNode, OsmRelation, OsmWay } from '../osm/readOsmElements';

type Element = OsmNode | OsmWay | OsmRelation;

const GROUP_FIELD_NUMBERS = { node: 1, way: 3, relation: 4 };
const WAY_MEMBER_TYPE = 1;

function encodeMessage(writeFields: (writer: PbfWriter) => void): Uint8Array {
  const writer = new PbfWriter();
  writeFields(writer);
  return writer.finish();
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeElement(element: Element, addString: (text: string) => number): Uint8Array {
  return encodeMessage((writer) => {
    const tags = Object.entries(element.tags ?? {});
    writer.writePackedVarint(
      2,
      tags.map(([key]) => addString(key)),
    );
    writer.writePackedVarint(
      3,
      tags.map(([, value]) => addString(value!)),
    );
    if (element.type === 'node') {
      writer.writeSVarintField(1, element.id);
      writer.writeSVarintField(8, Math.round(element.lat * 1e7));
      writer.writeSVarintField(9, Math.round(element.lon * 1e7));
    } else if (element.type === 'way') {
      writer.writeVarintField(1, element.id);
      writer.writePackedSVarint(8, encodeDeltas(element.refs));
    } else {
      const { members } = element;
      writer.writePackedVarint(
        8,
        members.map(({ role }) => addString(role)),
      );
      writer.writePackedSVarint(9, encodeDeltas(members.map(({ ref }) => ref)));
      writer.writePackedVarint(
        10,
        members.map(() => WAY_MEMBER_TYPE),
      );
    }
  });
}

function encodeBlock(element: Element): Uint8Array {
  const strings = [''];
  const encodedElement = encodeElement(element, (text) => strings.push(text) - 1);
  const stringTable = encodeMessage((writer) =>
    strings.forEach((text) => writer.writeStringField(1, text)),
  );
  const group = encodeMessage((writer) =>
    writer.writeBytesField(GROUP_FIELD_NUMBERS[element.type], encodedElement),
  );
  return encodeMessage((writer) => {
    writer.writeBytesField(1, stringTable);
    writer.writeBytesField(2, group);
  });
}

function encodeBlob(type: string, block: Uint8Array): Buffer {
  const blob = encodeMessage((writer) => writer.writeBytesField(3, deflateSync(block)));
  const header = encodeMessage((writer) => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

/** Encodes one block per element. The field numbers are those of osmformat.proto. */
export function encodeOsmPbf(elements: Element[]): Buffer {
  return Buffer.concat([
    encodeBlob('OSMHeader', new Uint8Array()),
    ...elements.map((element) => encodeBlob('OSMData', encodeBlock(element))),
  ]);
}
